import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';

function getAccount(user) {
  const google = user.providerData.find(({ providerId }) => providerId === 'google.com');
  return { userId: user.uid, googleSub: google.uid, displayName: user.displayName ?? '' };
}

/** `requestGoogleIdToken` resolves to Google's ID token, or to null if the user cancels. */
export function createAuthService({ auth, requestGoogleIdToken }) {
  return {
    /** Reports `{userId, googleSub, displayName}`, or null when signed out. */
    subscribeToAccount(onChange) {
      return onAuthStateChanged(auth, (user) => onChange(user && getAccount(user)));
    },

    /** Resolves to false if the user cancels. */
    async signInWithGoogle() {
      const idToken = await requestGoogleIdToken();
      if (idToken === null) return false;
      await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
      return true;
    },

    signOut: () => signOut(auth),
  };
}
