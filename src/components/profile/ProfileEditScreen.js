import { newProfileSchema } from '@focus-buddy-do/functions/domain/profiles';
import { useMemo, useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { readFormDraft, useFormDraft } from '../../hooks/useFormDraft';
import { useProfile, useProfileActions } from '../../hooks/useProfile';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { getChangedFields } from '../../utils/forms';
import { FormExitGuard } from '../common/FormExitGuard';
import { ProfileFields } from './ProfileFields';

const DRAFT_KEY = 'profile';

export function ProfileEditScreen({ navigation }) {
  const { displayName, avatarUrl, timezone, topics } = useProfile();
  const { updateProfile } = useProfileActions();
  const [initialValues] = useState({ displayName, avatarUrl, timezone, topics });
  const [draftValues] = useState(() => ({ ...initialValues, ...readFormDraft(DRAFT_KEY) }));
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    initialValues: draftValues,
    schema: newProfileSchema,
    onSubmit: saveProfile,
  });
  const changes = useMemo(
    () => getChangedFields(initialValues, form.values),
    [initialValues, form.values],
  );
  useFormDraft(DRAFT_KEY, changes);
  const hasChanges = Object.keys(changes).length > 0;

  async function saveProfile() {
    if (hasChanges) await updateProfile(changes);
    setIsFinished(true);
  }

  const header = (
    <ScreenHeader title="Edit profile" backIcon="x" backLabel="Close" onBack={navigation.goBack} />
  );
  const footer = (
    <Button label="Save" isBusy={form.isSubmitting || isFinished} onPress={form.submitForm} />
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <ProfileFields form={form} />
      <Footnote>Buddies see your name, photo and topics.</Footnote>
      <FormExitGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}
