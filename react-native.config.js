const { hasFirebaseFile } = require('./plugins/firebaseFiles');

// The Crashlytics build phase uploads symbols, and requires the iOS config file.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: hasFirebaseFile('ios') ? {} : withoutSymbolUpload };
