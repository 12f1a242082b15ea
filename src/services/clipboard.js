import Clipboard from '@react-native-clipboard/clipboard'

export function createClipboard () {
  return {
    readText: () => Clipboard.getString(),
    writeText: async text => Clipboard.setString(text)
  }
}
