import NetInfo from '@react-native-community/netinfo';

export function createNetworkService() {
  // The Firestore connection decides whether the app is online, so no probe request is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `onChange` when the device gains, loses or switches its network. */
    subscribeToChanges(onChange) {
      let previousState;
      return NetInfo.addEventListener((state) => {
        const { type, isConnected } = previousState ?? state;
        previousState = state;
        if (state.type !== type || state.isConnected !== isConnected) onChange();
      });
    },
  };
}
