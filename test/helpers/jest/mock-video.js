import { createElement, useImperativeHandle } from 'react'

/** The methods of react-native-video's ref. */
export const mockVideoHandle = {
  setSource: jest.fn(),
  pause: jest.fn(),
  resume: jest.fn(),
  seek: jest.fn(),
  getCurrentPosition: jest.fn(async () => 0)
}

export function MockVideo ({ ref, ...props }) {
  useImperativeHandle(ref, () => mockVideoHandle)
  return createElement('Video', props)
}
