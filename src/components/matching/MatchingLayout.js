import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useSync';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SPACING } from '../../ui/theme';

function StatusBanner({ errorMessage, notice }) {
  const isOffline = useIsOffline();
  if (isOffline) return <Banner icon="wifiOff" message="You're offline" />;
  if (errorMessage) return <Banner tone="danger" icon="circleAlert" message={errorMessage} />;
  return notice ? <Banner tone="info" icon="info" message={notice} /> : null;
}

/** The frame of the matching and invite steps. Its banner stays visible when the content scrolls. */
export function MatchingLayout({ title = 'Find a FocusBuddy', errorMessage, notice, ...props }) {
  const navigation = useNavigation();
  const header = (
    <>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <View style={styles.banner}>
        <StatusBanner errorMessage={errorMessage} notice={notice} />
      </View>
    </>
  );
  return <Screen isScrollable header={header} {...props} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
