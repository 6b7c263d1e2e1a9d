import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../../ui/Text';

export function StepTitle({ title }) {
  useAnnouncement(title);
  return (
    <Text role="heading" variant="title" align="center" numberOfLines={2}>
      {title}
    </Text>
  );
}
