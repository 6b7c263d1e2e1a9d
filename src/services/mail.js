import { Linking } from 'react-native';

/** Rejects if the device has no mail app. */
export const openMailApp = (emailAddress) => Linking.openURL(`mailto:${emailAddress}`);
