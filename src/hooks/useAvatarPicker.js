import { useState } from 'react';
import { pickAvatar } from '../services/avatarPicker';
import { useAsyncAction } from './useAsyncAction';

export function useAvatarPicker(onPick) {
  const [isDenied, setIsDenied] = useState(false);
  const { runAction, error } = useAsyncAction(async () => {
    const { status, avatarUrl } = await pickAvatar();
    setIsDenied(status === 'denied');
    if (status === 'picked') onPick(avatarUrl);
  });
  return { openPicker: runAction, isDenied, hasFailed: error !== null };
}
