import { FocusScreen } from '../../components/timer/FocusScreen';
import { TimerEffects } from '../../components/timer/TimerEffects';

export const timer = {
  tabs: [],
  screens: [{ name: 'Focus', component: FocusScreen, isModal: true }],
  overlays: [TimerEffects],
};
