import { useEffect, useState } from 'react';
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

const RISE_DURATION_MS = 300;
const CREDIT_DISPLAY_MS = 600;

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
  const [displayedBalance, setDisplayedBalance] = useState(blocksBalance);
  if (blocksBalance < displayedBalance) setDisplayedBalance(blocksBalance);
  const creditAmount = blocksBalance - displayedBalance;

  useEffect(() => {
    if (creditAmount <= 0) return undefined;
    const timeoutId = setTimeout(() => setDisplayedBalance(blocksBalance), CREDIT_DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, [blocksBalance, creditAmount]);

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
