import { useState } from 'react';
import { getServices } from '../stores/runtime';
import { useAsyncAction } from './useAsyncAction';

export function useAvatarPicker(onPick) {
  const [isDenied, setIsDenied] = useState(false);
  const { runAction, isBusy, error } = useAsyncAction(async () => {
    const { status, avatarUrl } = await getServices().pickAvatar();
    setIsDenied(status === 'denied');
    if (status === 'picked') onPick(avatarUrl);
  });
  return { openPicker: runAction, isBusy, isDenied, hasFailed: error !== null };
}
