import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { useAppearance } from './src/hooks/useAppearance';
import { useAppStartup } from './src/hooks/useAppStartup';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './src/ui/theme';
import { ToastHost } from './src/ui/ToastHost';
import { FONT_ASSETS } from './src/ui/typography';

function AppContent({ services }) {
  const hasStarted = useAppStartup(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return hasStarted && (areFontsLoaded || fontError) ? <SessionSwitch /> : null;
}

/** `services` has the shape that src/services/createServices.js returns. */
export function App({ services }) {
  const { isDark } = useAppearance();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <ErrorBoundary>
              <AppContent services={services} />
            </ErrorBoundary>
            <ToastHost />
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
