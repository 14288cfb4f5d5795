const config = require('../../app.config');

// Its own ids let the development build sit beside the released app on one phone.
module.exports = {
  ...config,
  name: 'Keyroute Dev',
  scheme: 'keyroute-dev',
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
