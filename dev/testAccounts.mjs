export const SEEDED_ACCOUNTS = {
  maya: { sub: 'dev-maya', name: 'Maya Okafor' },
  jonas: { sub: 'dev-jonas', name: 'Jonas Richter' },
};

/** The Auth emulator accepts a JSON string in place of Google's signed ID token. */
export function createFakeIdToken({ sub, name }) {
  return JSON.stringify({ sub, name, email: `${sub}@example.com`, email_verified: true });
}
