const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

function hasFirebaseFile(platform) {
  return existsSync(path.join(__dirname, '..', FIREBASE_FILES[platform]));
}

module.exports = { FIREBASE_FILES, hasFirebaseFile };
