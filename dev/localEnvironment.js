const { HOST, PORTS, PROJECT_ID } = require('./emulatorSettings');

/** Environment variables that keep the emulators, the Admin SDK and Expo off the internet. */
const LOCAL_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  // firebase-admin requests credentials from the cloud metadata server unless both are set.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: '127.0.0.1:9',
  // Function discovery writes a file instead of listening on every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // Seconds. The default of 10 expires on a busy 2-core machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

module.exports = { LOCAL_ENVIRONMENT };
