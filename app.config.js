const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;

const VARIANTS = {
  development: { name: 'Focus Buddy Do Dev', idSuffix: '.dev', scheme: 'focusbuddydo-dev' },
  preview: { name: 'Focus Buddy Do Preview', idSuffix: '.preview', scheme: 'focusbuddydo-preview' },
  production: { name: 'Focus Buddy Do', idSuffix: '', scheme: 'focusbuddydo' },
};

function readVariable(name) {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set; see .env.example`);
  return value;
}

function readVariant() {
  const variantName = readVariable('APP_VARIANT');
  if (!Object.hasOwn(VARIANTS, variantName)) {
    const variantNames = Object.keys(VARIANTS).join(', ');
    throw new Error(`APP_VARIANT must be one of ${variantNames}, received ${variantName}`);
  }
  return VARIANTS[variantName];
}

// Android limits AsyncStorage to 6 MB by default, which 10,000 cached tasks can exceed.
function withLargeAsyncStorage(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key, value: '200' }];
    return gradleConfig;
  });
}

module.exports = function createAppConfig() {
  const variant = readVariant();
  const applicationId = `app.focusbuddydo${variant.idSuffix}`;

  return withLargeAsyncStorage({
    name: variant.name,
    slug: 'focus-buddy-do',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    // The first scheme serves invite links. Google redirects to the second after sign-in.
    scheme: [variant.scheme, applicationId],
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0E4F55' },
      // A restored backup would give two phones the same device id and mutation queue.
      allowBackup: false,
      // Without it, Android 12 and later deliver reminders late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      // The app is in English, and the wall's drag coordinates assume a left-to-right layout.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Focus Buddy Do uses the photo you choose as your profile picture.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#12777A' }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 200,
          backgroundColor: '#F7F8FA',
          dark: { backgroundColor: '#0D1214' },
        },
      ],
    ],
    extra: {
      applicationId,
      linkScheme: variant.scheme,
      contactEmail: readVariable('CONTACT_EMAIL'),
      firebase: {
        apiKey: readVariable('FIREBASE_API_KEY'),
        projectId: readVariable('FIREBASE_PROJECT_ID'),
        appId: readVariable('FIREBASE_APP_ID'),
      },
      googleClientIds: {
        ios: readVariable('GOOGLE_IOS_CLIENT_ID'),
        android: readVariable('GOOGLE_ANDROID_CLIENT_ID'),
      },
    },
  });
};
