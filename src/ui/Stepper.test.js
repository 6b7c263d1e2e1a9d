import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Stepper } from './Stepper';

it('announces the changed value to the screen reader', () => {
  render(<Stepper label="Daily goal" value={3} min={1} max={50} onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase daily goal' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Daily goal, 4');
});
