const path = require('node:path');

// Repeats `colors.background`, because Expo does not compile the TypeScript that a config imports.
const BACKGROUND_COLOR = '#0B1120';
const BUNDLE_ID = 'app.keyroute.mobile';

const CAMERA_USAGE = 'Keyroute uses the camera to photograph vehicles and receipts.';
const PHOTOS_USAGE = 'Keyroute opens your photos so that you can attach a receipt.';
const LOCATION_USAGE =
  'Keyroute adds your location to inspection photos and shows the client where their vehicle is.';
const BACKGROUND_LOCATION_USAGE =
  'Keyroute keeps sharing the vehicle’s position during a transfer, while you navigate or the screen is off. It stops at delivery.';
const MOTION_USAGE =
  'Keyroute may use motion data to tell a moving vehicle from a parked one during a transfer.';

// Paths are absolute, because `dev/phone` extends this config from another directory.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Keyroute',
  slug: 'keyroute',
  scheme: 'keyroute',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: getAssetPath('icon.png'),
  ios: { bundleIdentifier: BUNDLE_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon-foreground.png'),
      monochromeImage: getAssetPath('adaptive-icon-foreground.png'),
      backgroundImage: getAssetPath('adaptive-icon-background.png'),
    },
    permissions: [
      // Android 13 hides the tracking notification without this permission.
      'android.permission.POST_NOTIFICATIONS',
      // Background fixes arrive as persisted jobs. Without this permission, the first one crashes.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTOS_USAGE,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        // expo-location links CoreMotion, and App Store Connect rejects that without a purpose.
        motionUsagePermission: MOTION_USAGE,
        androidForegroundServiceIcon: getAssetPath('notification-icon.png'),
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png') }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    require.resolve('./plugins/withRequiredMapsKey'),
    [require.resolve('./plugins/withAsyncStorageSize'), { megabytes: 100 }],
    [
      require.resolve('./plugins/withQueriedSchemes'),
      { schemes: ['waze', 'comgooglemaps', 'google.navigation', 'tel'] },
    ],
  ],
};
