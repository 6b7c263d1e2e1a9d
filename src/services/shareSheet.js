import { Share } from 'react-native';

export function shareMessage(message) {
  return Share.share({ message });
}
