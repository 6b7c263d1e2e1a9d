import { StyleSheet } from 'react-native';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { TabHeader } from '../common/TabHeader';
import { ProfileCard } from '../profile/ProfileCard';
import { SyncBanners } from '../sync/SyncBanners';
import { AccountSection } from './AccountSection';
import { PreferencesSection } from './PreferencesSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen({ navigation }) {
  return (
    <Screen isScrollable header={<TabHeader title="Profile" />} contentStyle={styles.content}>
      <SyncBanners />
      <ProfileCard onEdit={() => navigation.navigate('ProfileEdit')} />
      <PreferencesSection />
      <PrivacySection />
      <AccountSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
});
