import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from '../../ui/EmptyState';
import { MatchingLayout } from './MatchingLayout';

/** Explains why no search is running. `children` are the footer's buttons. */
export function NoticeStep({ illustration = 'sleeping', title, message, children }) {
  useAnnouncement(title);
  return (
    <MatchingLayout footer={children}>
      <EmptyState illustration={illustration} title={title} message={message} />
    </MatchingLayout>
  );
}
