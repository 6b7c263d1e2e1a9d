import { useColorScheme } from 'react-native';
import { setAppearance, useAppearanceStore } from '../stores/appearanceStore';

export function useAppearance() {
  const appearance = useAppearanceStore((state) => state.appearance) ?? 'system';
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return { appearance, isDark, setAppearance };
}
