import { act, renderHook } from '@testing-library/react-native';
import { useCountedBalance } from './useCountedBalance';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function changeBalance(initialBalance, newBalance) {
  const { result, rerender } = renderHook(useCountedBalance, { initialProps: initialBalance });
  rerender(newBalance);
  return result;
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

it('reports a credit before adding it', () => {
  expect(changeBalance(46, 48).current).toEqual({ displayedBalance: 46, creditAmount: 2 });
});

it('counts up to the new balance', () => {
  const result = changeBalance(46, 48);

  advanceTime(600);
  const intermediateBalance = result.current.displayedBalance;
  advanceTime(80);

  expect([intermediateBalance, result.current.displayedBalance]).toEqual([47, 48]);
});

it('applies a debit at once', () => {
  expect(changeBalance(46, 44).current).toEqual({ displayedBalance: 44, creditAmount: 0 });
});
