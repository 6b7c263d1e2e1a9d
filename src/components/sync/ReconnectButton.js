import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSyncActions } from '../../hooks/useSync';
import { Button } from '../../ui/Button';

export function ReconnectButton() {
  const { isBusy, runAction } = useAsyncAction(useSyncActions().retryConnection);
  return <Button label="Retry" variant="soft" isBusy={isBusy} onPress={runAction} />;
}
