import { useStreak } from '../../hooks/useStreak';
import { Icon } from '../../ui/Icon';
import { StatPill } from '../../ui/StatPill';
import { formatCount } from '../../utils/formatNumbers';

export function StreakPill() {
  const streak = useStreak().currentStreak;
  const isActive = streak > 0;
  return (
    <StatPill label={`Streak: ${formatCount(streak, 'day')}`} value={streak}>
      <Icon name="flame" size={17} color={isActive ? 'flame' : 'textMuted'} isFilled={isActive} />
    </StatPill>
  );
}
