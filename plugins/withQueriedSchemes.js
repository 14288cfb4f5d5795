const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function createViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

/** Both systems hide the apps that handle a URL scheme unless the app declares that scheme. */
module.exports = function withQueriedSchemes(config, { schemes }) {
  const iosConfig = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.LSApplicationQueriesSchemes = schemes;
    return plistConfig;
  });
  return withAndroidManifest(iosConfig, (manifestConfig) => {
    const intent = ['https', ...schemes].map(createViewIntent);
    manifestConfig.modResults.manifest.queries = [{ intent }];
    return manifestConfig;
  });
};
