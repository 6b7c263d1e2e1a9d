import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const CREDIT_DISPLAY_MS = 600;
const COUNT_INTERVAL_MS = 80;

/**
 * Returns `{displayedBalance, creditAmount}`. An increase of `balance` is first reported as
 * `creditAmount`, and `displayedBalance` then counts up to it. A decrease applies at once.
 */
export function useCountedBalance(balance) {
  const isMotionReduced = useReducedMotion();
  const [{ displayedBalance, isCounting }, setState] = useState({ displayedBalance: balance });
  const uncountedAmount = balance - displayedBalance;
  if (uncountedAmount < 0) setState({ displayedBalance: balance });

  useEffect(() => {
    if (uncountedAmount <= 0) return undefined;
    const remainder = isMotionReduced ? 0 : Math.floor(uncountedAmount / 2);
    const timeoutId = setTimeout(
      () => setState({ displayedBalance: balance - remainder, isCounting: remainder > 0 }),
      isCounting ? COUNT_INTERVAL_MS : CREDIT_DISPLAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [balance, uncountedAmount, isCounting, isMotionReduced]);

  return { displayedBalance, creditAmount: isCounting ? 0 : uncountedAmount };
}
