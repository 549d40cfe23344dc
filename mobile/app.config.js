const path = require('node:path');
const { version } = require('./package.json');

const BLACK = '#000000';
const cameraPermission =
  'Watchround uses the camera to scan checkpoints, check your face, photograph incidents and join video calls.';
const microphonePermission = 'Watchround uses the microphone for voice clips, videos and calls.';
const trackPermission =
  'Watchround records your track while you are on duty, also with the screen off.';
const chineseTrackPermission = 'Watchround 会在你执勤期间记录轨迹，锁屏时也会继续。';
const chinesePermissions = {
  NSCameraUsageDescription: 'Watchround 使用相机扫描巡逻点、核验人脸、拍摄事件和进行视频通话。',
  NSMicrophoneUsageDescription: 'Watchround 使用麦克风录制语音、视频和进行通话。',
  NSPhotoLibraryUsageDescription: 'Watchround 会将你选择的照片添加到报告中。',
  NSPhotoLibraryAddUsageDescription: 'Watchround 会将你下载的图片保存到相册。',
  NSLocationWhenInUseUsageDescription: 'Watchround 需要确认你已到达岗位或巡逻点。',
  NSLocationAlwaysAndWhenInUseUsageDescription: chineseTrackPermission,
  NSLocationAlwaysUsageDescription: chineseTrackPermission,
};

module.exports = ({ projectRoot }) => {
  const image = (name) => path.relative(projectRoot, path.join(__dirname, 'assets/images', name));
  return {
    name: 'Watchround',
    slug: 'watchround',
    scheme: 'watchround',
    version,
    icon: image('icon.png'),
    userInterfaceStyle: 'automatic',
    locales: { 'zh-Hans': { ios: chinesePermissions } },
    ios: {
      bundleIdentifier: 'app.watchround',
      supportsTablet: true,
      infoPlist: {
        // Calls and the siren continue when the screen locks.
        UIBackgroundModes: ['audio'],
        // For "Save Image" in the share sheet.
        NSPhotoLibraryAddUsageDescription: 'Watchround saves the pictures that you download.',
      },
    },
    android: {
      package: 'app.watchround',
      // A backup would carry tokens and unsent reports off the phone.
      allowBackup: false,
      // expo-task-manager delivers background fixes as persisted jobs, which throw without this.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // Libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      ],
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
      // Its background playback option adds a lock-screen media service, which the app does not use.
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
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
          locationAlwaysAndWhenInUsePermission: trackPermission,
          locationAlwaysPermission: trackPermission,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
    ],
  };
};
