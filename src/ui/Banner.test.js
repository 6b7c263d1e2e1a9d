import { render, screen } from '@testing-library/react-native';
import { Banner } from './Banner';

it('is a native live region', () => {
  render(<Banner icon="wifiOff" message="You're offline" />);

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});
