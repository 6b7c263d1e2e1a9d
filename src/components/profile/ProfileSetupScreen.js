import { newProfileSchema } from '@focus-buddy-do/functions/domain/profiles';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCalendar } from '../../hooks/useCalendar';
import { useForm } from '../../hooks/useForm';
import { useProfileActions } from '../../hooks/useProfile';
import { useAccount, useSessionActions } from '../../hooks/useSession';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';
import { getErrorMessage } from '../../utils/callableErrors';
import { ProfileFields } from './ProfileFields';

export function ProfileSetupScreen() {
  const account = useAccount();
  const { deviceTimezone } = useCalendar();
  const { signOut } = useSessionActions();
  const creation = useAsyncAction(useProfileActions().createProfile);
  const form = useForm({
    initialValues: {
      displayName: account.displayName,
      avatarUrl: null,
      timezone: deviceTimezone,
      topics: [],
    },
    schema: newProfileSchema,
    onSubmit: (values) => creation.runAction(values),
  });

  const footer = (
    <>
      {creation.error && (
        <Banner tone="danger" icon="circleAlert" message={getErrorMessage(creation.error)} />
      )}
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen isScrollable footer={footer}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Set up your profile
        </Text>
        <Text variant="callout" color="textMuted">
          Buddies see your name, photo and topics.
        </Text>
      </View>
      <ProfileFields form={form} />
      <TextButton
        label="Use another account"
        color="textMuted"
        onPress={signOut}
        style={styles.signOut}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md },
  signOut: { marginTop: SPACING.sm },
});
