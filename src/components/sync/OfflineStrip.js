import { useIsOffline, usePendingCount } from '../../hooks/useSync';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../../utils/formatNumbers';

export function OfflineStrip({ style }) {
  const isOffline = useIsOffline();
  const pendingCount = usePendingCount();
  if (!isOffline) return null;
  const detail = pendingCount > 0 && `${formatCount(pendingCount, 'change')} will sync later`;
  return <Banner icon="wifiOff" message="You're offline" detail={detail} style={style} />;
}
