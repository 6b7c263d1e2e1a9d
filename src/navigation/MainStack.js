import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ListDetailScreen } from '../components/lists/ListDetailScreen';
import { TaskEditScreen } from '../components/taskEdit/TaskEditScreen';
import { useTheme } from '../ui/theme';
import { FEATURES } from './features';
import { MainTabs } from './MainTabs';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // Without animation, a covered screen would get `display: 'none'`. A FlashList on it would then
  // measure its rows at a height of 0 and mount all of them.
  detachPreviousScreen: false,
};

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

export function MainStack() {
  const isMotionReduced = useReducedMotion();
  const screens = FEATURES.flatMap((feature) => feature.screens);
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Group screenOptions={isMotionReduced ? { animation: 'none' } : {}}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          {screens
            .filter(({ isModal }) => !isModal)
            .map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}>
          <Stack.Screen
            name="TaskEdit"
            component={TaskEditScreen}
            getId={({ params }) => params.taskId}
          />
          {screens
            .filter(({ isModal }) => isModal)
            .map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Group>
      </Stack.Navigator>
      {FEATURES.flatMap((feature) => feature.overlays).map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </NavigationContainer>
  );
}
