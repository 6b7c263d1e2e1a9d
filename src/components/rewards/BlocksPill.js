import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useProfile } from '../../hooks/useProfile';
import { BlockIcon } from '../../ui/artwork/BlockIcon';
import { RewardBadge } from '../../ui/RewardBadge';
import { StatPill } from '../../ui/StatPill';
import { formatCount } from '../../utils/formatNumbers';
import { useCountedBalance } from './useCountedBalance';

const RISE_DURATION_MS = 300;

function RisingCredit({ amount }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: RISE_DURATION_MS })), [progress]);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: interpolate(progress.get(), [0, 1], [64, 30]) }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.credit, riseStyle]}>
      <RewardBadge amount={amount} />
    </Animated.View>
  );
}

/** A credit first rises to the pill as a badge, and is then added to the displayed balance. */
export function BlocksPill() {
  const { blocksBalance } = useProfile();
  const { displayedBalance, creditAmount } = useCountedBalance(blocksBalance);
  return (
    <View>
      <StatPill
        isReward
        label={`Balance: ${formatCount(blocksBalance, 'Block')}`}
        value={displayedBalance}
      >
        <BlockIcon size={18} />
      </StatPill>
      {creditAmount > 0 && <RisingCredit amount={creditAmount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
