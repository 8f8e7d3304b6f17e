const { hasFirebase } = require('./firebase-files.cjs')

// Without its config file, Crashlytics's build phase fails the iOS build.
const unlinked = hasFirebase ? [] : ['@react-native-firebase/app', '@react-native-firebase/crashlytics']

module.exports = {
  dependencies: Object.fromEntries(unlinked.map(name => [name, { platforms: { android: null, ios: null } }])),
}
