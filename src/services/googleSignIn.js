import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';
import { getAppConfig } from '../config/appConfig';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Runs the authorization code flow with PKCE. Resolves to null if the user cancels. */
export async function requestGoogleIdToken() {
  const { applicationId, googleClientIds } = getAppConfig();
  const clientId = googleClientIds[Platform.OS];
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    },
    GOOGLE_ENDPOINTS,
  );
  return idToken;
}
