import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { Chip } from '../../ui/Chip';
import { TOPIC_ICONS } from '../../utils/topics';

export function TopicChip({ topic, ...props }) {
  return <Chip label={getTopicLabel(topic)} icon={TOPIC_ICONS[topic]} {...props} />;
}
