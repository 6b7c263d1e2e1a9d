import { useEffect } from 'react';
import { hideSplashScreen } from '../services/splashScreen';

export function useHideSplashScreen() {
  useEffect(() => {
    hideSplashScreen();
  }, []);
}
