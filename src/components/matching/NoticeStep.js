import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from '../../ui/EmptyState';
import { MatchingLayout } from './MatchingLayout';

/** Explains why a search or invite cannot continue. `children` are the footer's buttons. */
export function NoticeStep({ screenTitle, illustration = 'sleeping', title, message, children }) {
  useAnnouncement(title);
  return (
    <MatchingLayout title={screenTitle} footer={children}>
      <EmptyState illustration={illustration} title={title} message={message} />
    </MatchingLayout>
  );
}
