import { ProfileLoadingScreen } from '../components/auth/ProfileLoadingScreen';
import { SignInScreen } from '../components/auth/SignInScreen';
import { ProfileSetupScreen } from '../components/profile/ProfileSetupScreen';
import { useSessionStatus } from '../hooks/useSession';
import { useHideSplashScreen } from '../hooks/useSplashScreen';
import { MainStack } from './MainStack';

const COMPONENTS_BY_STATUS = {
  signedOut: SignInScreen,
  loadingProfile: ProfileLoadingScreen,
  needsProfile: ProfileSetupScreen,
  ready: MainStack,
};

export function SessionSwitch() {
  useHideSplashScreen();
  const Component = COMPONENTS_BY_STATUS[useSessionStatus()];
  return <Component />;
}
