const path = require('node:path');
const { version } = require('./package.json');

const BLACK = '#000000';
const cameraPermission =
  'Watchround uses the camera to scan checkpoints, check your face, photograph incidents and join video calls.';
const microphonePermission = 'Watchround uses the microphone for voice clips and calls.';

module.exports = ({ projectRoot }) => {
  const image = (name) => path.relative(projectRoot, path.join(__dirname, 'assets/images', name));
  return {
    name: 'Watchround',
    slug: 'watchround',
    scheme: 'watchround',
    version,
    icon: image('icon.png'),
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'app.watchround', supportsTablet: true },
    android: {
      package: 'app.watchround',
      // A backup would carry tokens and unsent reports off the phone.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: image('mark.png'), backgroundColor: BLACK },
    },
    web: { output: 'single', favicon: image('logo.png'), themeColor: BLACK },
    experiments: { baseUrl: '/app' },
    extra: { serverUrl: process.env.PUBLIC_URL, bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
    plugins: [
      'expo-router',
      'expo-localization',
      'expo-video',
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
      ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
      '@react-native-community/datetimepicker',
      ['expo-splash-screen', { image: image('mark.png'), imageWidth: 220, backgroundColor: BLACK }],
      ['expo-camera', { cameraPermission, microphonePermission }],
      ['expo-audio', { microphonePermission }],
      [
        'expo-image-picker',
        {
          cameraPermission,
          microphonePermission,
          photosPermission: 'Watchround attaches the photos that you choose to your reports.',
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Watchround checks that you are at your post or checkpoint.',
          locationAlwaysAndWhenInUsePermission:
            'Watchround records your track while you are on duty, also with the screen off.',
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
    ],
  };
};
