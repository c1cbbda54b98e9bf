const { FIREBASE_FILES, hasFirebaseFile } = require('./plugins/firebaseFiles');

/** Adds Firebase to app.json only if a config file exists; its plugins fail without one. */
module.exports = function extendConfig({ config }) {
  if (!config.platforms.some(hasFirebaseFile)) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
    ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
    plugins: [
      ...config.plugins,
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ],
  };
};
