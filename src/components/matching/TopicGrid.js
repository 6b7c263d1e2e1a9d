import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { TOPICS } from '@focus-buddy-do/functions/domain/profiles';
import { View } from 'react-native';
import { useIsLargeText, useIsShortScreen } from '../../ui/breakpoints';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TOPIC_ICONS } from '../../utils/topics';

const SELECTED_ICON_COLORS = { color: 'onPrimary', background: 'primary' };

/** With `isCompact`, the icon is beside the label, so that all topics fit a short window. */
function TopicCard({ topic, isOwnTopic, isSelected, isCompact, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={getTopicLabel(topic)}
      accessibilityHint={isOwnTopic ? 'Your topic' : undefined}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, isCompact && styles.compactCard]}
    >
      {isCompact ? (
        <Icon name={TOPIC_ICONS[topic]} size={20} color="primary" />
      ) : (
        <IconTile icon={TOPIC_ICONS[topic]} {...(isSelected && SELECTED_ICON_COLORS)} />
      )}
      <View style={!isCompact && styles.labels}>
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
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Topic" style={styles.grid}>
      {TOPICS.map((topic) => (
        <TopicCard
          key={topic}
          topic={topic}
          isOwnTopic={ownTopics.includes(topic)}
          isSelected={topic === selectedTopic}
          isCompact={isShortScreen && !isLargeText}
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
  compactCard: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: 0,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));
