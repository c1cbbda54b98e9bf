const { existsSync } = require('node:fs');
const path = require('node:path');

const ANDROID_FIREBASE_FILE = './google-services.json';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';

/** Adds Firebase to app.json only if a config file exists; its plugins fail without one. */
module.exports = ({ config, projectRoot }) => {
  const hasFile = (file) => existsSync(path.join(projectRoot, file));
  if (![ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE].some(hasFile)) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: ANDROID_FIREBASE_FILE },
    ios: { ...config.ios, googleServicesFile: IOS_FIREBASE_FILE },
    plugins: [
      ...config.plugins,
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ],
  };
};
