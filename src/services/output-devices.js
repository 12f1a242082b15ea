import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'

// AVAudioSession port types, then react-native-audio-api's names for Android device types. It
// names the rest by their AudioDeviceInfo constant: 11 and 22 are USB, 26 is Bluetooth LE.
const CATEGORIES_BY_OUTPUT_TYPE = {
  wired: [
    'Headphones', 'USBAudio', 'Wired Headset', 'Wired Headphones', 'Other (11)', 'Other (22)'
  ],
  bluetooth: ['BluetoothA2DPOutput', 'BluetoothLE', 'Bluetooth A2DP', 'Other (26)'],
  airPlay: ['AirPlay']
}

/** Returns 'wired', 'bluetooth', 'airPlay' or 'speaker'. */
export async function getOutputType () {
  const { currentOutputs, availableOutputs } = await AudioManager.getDevicesInfo()
  // Android does not report the current output, but plays through whatever is connected.
  const outputs = Platform.OS === 'ios' ? currentOutputs : availableOutputs
  const outputType = Object.keys(CATEGORIES_BY_OUTPUT_TYPE).find(type => {
    return outputs.some(output => CATEGORIES_BY_OUTPUT_TYPE[type].includes(output.category))
  })
  return outputType ?? 'speaker'
}

export async function hasHeadphones () {
  return ['wired', 'bluetooth'].includes(await getOutputType())
}
