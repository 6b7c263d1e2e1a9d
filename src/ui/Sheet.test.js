import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Sheet } from './Sheet';

const Stack = createStackNavigator();
const EmptyScreen = () => null;
const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function renderSheet(props) {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Owner">{() => <Sheet title="Repeat" {...props} />}</Stack.Screen>
        <Stack.Screen name="Other" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByRole('heading', { name: 'Repeat' });
  return navigation;
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

describe('Sheet', () => {
  it('removes its modal when another screen opens', async () => {
    const navigation = await renderSheet();

    await act(async () => navigation.navigate('Other'));

    expect(screen.queryByText('Repeat', { includeHiddenElements: true })).toBeNull();
  });

  it('reappears when its screen regains focus', async () => {
    const navigation = await renderSheet();
    await act(async () => navigation.navigate('Other'));

    await act(async () => navigation.goBack());

    expect(await screen.findByRole('heading', { name: 'Repeat' })).toBeOnTheScreen();
  });

  it('calls onClose once for two backdrop presses', async () => {
    const onClose = jest.fn();
    await renderSheet({ onClose });
    await finishAnimations();

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    await finishAnimations();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('focuses initialFocusRef after it has opened', async () => {
    const input = { focus: jest.fn() };

    await renderSheet({ initialFocusRef: { current: input } });

    await waitFor(() => expect(input.focus).toHaveBeenCalledTimes(1));
  });
});
