import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { usePartner } from '../../hooks/usePartner';
import { PatternBanner } from '../../ui/artwork/PatternBanner';
import { useIsShortScreen } from '../../ui/breakpoints';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { TopicChip } from '../common/TopicChip';
import { FramedAvatar } from './FramedAvatar';

const ENTRANCE_SPRING = { duration: 300, dampingRatio: 0.6 };

function useEntranceStyle() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, ENTRANCE_SPRING)), [progress]);
  return useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [40, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [0.85, 1]) },
    ],
  }));
}

/** Introduces the other member of `match`. `children` appear below their topics. */
export function PartnerCard({ match, children }) {
  const partner = usePartner(match.id);
  const isShortScreen = useIsShortScreen();
  const avatarSize = isShortScreen ? 72 : 100;
  const topics = new Set([match.topic, ...(match.profiles[partner.id]?.topics ?? [])]);
  return (
    <Animated.View style={useEntranceStyle()}>
      <Card isPadded={false}>
        <View style={styles.banner}>
          <PatternBanner height={isShortScreen ? 64 : 118} />
        </View>
        <View style={styles.body}>
          <FramedAvatar person={partner} size={avatarSize} style={{ marginTop: -avatarSize / 2 }} />
          <Text variant="heading" align="center" numberOfLines={2} style={styles.name}>
            {partner.displayName}
          </Text>
          <ChipGroup style={styles.topics}>
            {[...topics].map((topic) => (
              <TopicChip key={topic} topic={topic} isSelected={topic === match.topic} />
            ))}
          </ChipGroup>
          {children}
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
  },
  body: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 20,
  },
  name: { alignSelf: 'stretch', fontSize: 24, lineHeight: 32 },
  topics: { alignSelf: 'stretch', justifyContent: 'center' },
});
