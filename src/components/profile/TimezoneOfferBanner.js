import { StyleSheet } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useProfile, useProfileActions } from '../../hooks/useProfile';
import { Banner } from '../../ui/Banner';
import { SPACING } from '../../ui/theme';
import { formatUtcOffset, getTimezoneCity } from '../../utils/timezoneOptions';

/** Offers once for each device timezone to adopt it, if its clock differs from the profile's. */
export function TimezoneOfferBanner() {
  const { deviceTimezone } = useCalendar();
  const { timezone } = useProfile();
  const { updateProfile } = useProfileActions();
  const [declinedTimezone, setDeclinedTimezone] = useLocalValue('declinedTimezone');
  const hasSameOffset = formatUtcOffset(deviceTimezone) === formatUtcOffset(timezone);
  if (hasSameOffset || declinedTimezone === deviceTimezone) return null;

  return (
    <Banner
      tone="info"
      icon="globe"
      message={`Your phone is on ${getTimezoneCity(deviceTimezone)} time. Use it here too?`}
      actions={[
        { label: 'No', onPress: () => setDeclinedTimezone(deviceTimezone) },
        { label: 'Switch', onPress: () => updateProfile({ timezone: deviceTimezone }) },
      ]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
