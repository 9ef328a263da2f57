const { hasFirebase } = require('./firebase.config');

const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
