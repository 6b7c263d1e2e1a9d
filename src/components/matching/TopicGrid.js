import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { TOPICS } from '@focus-buddy-do/functions/domain/profiles';
import { View } from 'react-native';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TOPIC_ICONS } from '../../utils/topics';

const SELECTED_ICON_COLORS = { color: 'onPrimary', background: 'primary' };

function TopicCard({ topic, isOwnTopic, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={getTopicLabel(topic)}
      accessibilityHint={isOwnTopic ? 'Your topic' : undefined}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <IconTile icon={TOPIC_ICONS[topic]} {...(isSelected && SELECTED_ICON_COLORS)} />
      <View style={styles.labels}>
        <Text weight="bold">{getTopicLabel(topic)}</Text>
        {isOwnTopic && (
          <Text variant="caption" color="textMuted">
            Your topic
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function TopicGrid({ ownTopics, selectedTopic, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Topic" style={styles.grid}>
      {TOPICS.map((topic) => (
        <TopicCard
          key={topic}
          topic={topic}
          isOwnTopic={ownTopics.includes(topic)}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingTop: SPACING.xs },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 20,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  selectedCard: {
    padding: SPACING.lg - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));
