const { withAndroidManifest } = require('expo/config-plugins');

/** Without a key, the maps plugin omits it from the manifest, and the first map crashes the app. */
module.exports = function withRequiredMapsKey(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (process.env.ANDROID_GOOGLE_MAPS_API_KEY?.trim()) return manifestConfig;
    throw new Error('ANDROID_GOOGLE_MAPS_API_KEY is not set. See .env.example.');
  });
};
