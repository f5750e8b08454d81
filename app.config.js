const APPLICATION_ID = 'app.stallwatch';

/** Stops a release build whose `EXPO_PUBLIC_API_URL` is missing or not HTTPS. */
function checkApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl ?? ''}".`);
  }
}

module.exports = () => {
  checkApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return {
    name: 'Stallwatch',
    slug: 'stallwatch',
    version: require('./package.json').version,
    scheme: 'stallwatch',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#26FF91',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-font',
      ['expo-localization', { supportedLocales: ['en', 'ko'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Stallwatch attaches the photos that you choose to your posts.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#C5F8CE',
          dark: { backgroundColor: '#0F3A27' },
        },
      ],
    ],
  };
};
