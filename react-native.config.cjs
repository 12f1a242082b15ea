module.exports = {
  dependencies: {
    // Android signs in with Google.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    // Its iOS extension cannot open the app since iOS 18; ios/TakesheetShare replaces it.
    'react-native-share-menu': { platforms: { ios: null } }
  }
}
