import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';
import { requestGoogleIdToken } from './googleSignIn';

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
  Prompt: { SelectAccount: 'select_account' },
}));
jest.mock('../config/appConfig', () => ({
  getAppConfig: () => ({
    applicationId: 'app.focusbuddydo',
    googleClientIds: { ios: 'ios-client', android: 'android-client' },
  }),
}));

const SUCCESS = { type: 'success', params: { code: 'authorization-code' } };

function requestTokenWithResult(result) {
  AuthRequest.mockReturnValue({ codeVerifier: 'verifier', promptAsync: async () => result });
  return requestGoogleIdToken();
}

it('resolves to the ID token', async () => {
  expect(await requestTokenWithResult(SUCCESS)).toBe('id-token');
});

it("asks the platform's client for an account choice", async () => {
  await requestTokenWithResult(SUCCESS);

  expect(AuthRequest).toHaveBeenLastCalledWith({
    clientId: Platform.select({ ios: 'ios-client', android: 'android-client' }),
    redirectUri: 'app.focusbuddydo:/oauthredirect',
    scopes: ['openid', 'profile', 'email'],
    prompt: 'select_account',
  });
});

it('exchanges the code with the PKCE verifier', async () => {
  await requestTokenWithResult(SUCCESS);

  expect(exchangeCodeAsync.mock.lastCall).toMatchObject([
    { code: 'authorization-code', extraParams: { code_verifier: 'verifier' } },
    { tokenEndpoint: 'https://oauth2.googleapis.com/token' },
  ]);
});

it.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('resolves to null for the result %j', async (result) => {
  expect(await requestTokenWithResult(result)).toBeNull();
});

it('rejects with any other error', async () => {
  const error = new Error('The client is invalid');
  const result = { type: 'error', params: { error: 'invalid_client' }, error };

  await expect(requestTokenWithResult(result)).rejects.toBe(error);
});
