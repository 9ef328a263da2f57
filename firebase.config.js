const { existsSync } = require('node:fs');
const path = require('node:path');

// An EAS file variable holds the path of its file.
const firebaseFiles = {
  android: path.resolve(__dirname, process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json'),
  ios: path.resolve(__dirname, process.env.GOOGLE_SERVICE_INFO_PLIST ?? 'GoogleService-Info.plist'),
};

/** The Firebase plugins and native modules fail without these files, so a build without them omits Firebase. */
const hasFirebase = Object.values(firebaseFiles).every((filePath) => existsSync(filePath));

module.exports = { firebaseFiles, hasFirebase };
