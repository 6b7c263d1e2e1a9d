import Constants from 'expo-constants';

/** The build's settings. app.config.js fails the build when one is missing. */
export function getAppConfig() {
  const { version, extra } = Constants.expoConfig;
  return { version, ...extra };
}
