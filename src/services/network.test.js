import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from './network';

const WIFI = { type: 'wifi', isConnected: true };

it.each([
  ['the initial state', 0, [WIFI]],
  ['a change of signal strength', 0, [WIFI, { ...WIFI, details: { strength: 40 } }]],
  ['a switch to cellular', 1, [WIFI, { type: 'cellular', isConnected: true }]],
  ['a reconnection', 2, [WIFI, { ...WIFI, isConnected: false }, WIFI]],
])('reports %s as %i changes', (description, changeCount, states) => {
  const onChange = jest.fn();
  createNetworkService().subscribeToChanges(onChange);
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  states.forEach((state) => listener(state));

  expect(onChange).toHaveBeenCalledTimes(changeCount);
});

it("disables NetInfo's reachability request", () => {
  createNetworkService();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
