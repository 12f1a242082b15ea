import { useWindowDimensions } from 'react-native'

const COVER_WIDTH_RATIO = 0.36
const MAX_COVER_SIZE = 200

export function useCoverSize () {
  const { width } = useWindowDimensions()
  return Math.min(MAX_COVER_SIZE, Math.round(width * COVER_WIDTH_RATIO))
}
