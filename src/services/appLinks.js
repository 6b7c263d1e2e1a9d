import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { getAppConfig } from '../config/appConfig';

export function createAppLink(path) {
  return createURL(path, { scheme: getAppConfig().linkScheme });
}

/**
 * Calls `onLink` once for each URL that opens the app. The native module retains the latest URL,
 * so one from a cold start or from before the subscription is delivered. Returns the stop function.
 */
export function subscribeToAppLinks(onLink) {
  function consumeLink({ url }) {
    clearInitialURL();
    onLink(url);
  }

  const retainedUrl = getLinkingURL();
  if (retainedUrl) consumeLink({ url: retainedUrl });
  const subscription = addEventListener('url', consumeLink);
  return () => subscription.remove();
}
