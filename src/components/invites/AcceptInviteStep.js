import { formatInviteCode } from '@focus-buddy-do/functions/domain/invites';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useForm } from '../../hooks/useForm';
import { useInviteActions } from '../../hooks/useInvites';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { PageTitle } from '../../ui/PageTitle';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';
import {
  findInviteCode,
  inviteFormSchema,
  reduceToInviteCode,
} from '../../utils/matching/inviteText';
import { getMatchingErrorMessage } from '../../utils/matching/matchingErrors';
import { CommunityRulesLink } from '../common/CommunityRulesLink';
import { MatchingLayout } from '../matching/MatchingLayout';
import { InviteBenefits } from './InviteBenefits';

const LINK_TITLES = {
  title: "You're invited",
  subtitle: 'Accept to become buddies with the person who sent you this link.',
};
const ENTRY_TITLES = {
  title: 'Enter a code',
  subtitle: "Type it in, or paste your friend's message.",
};

/** `linkedCode` is the code of the link that opened the screen, or an empty string. */
export function AcceptInviteStep({ linkedCode }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { acceptInvite } = useInviteActions();
  const [submittedText, setSubmittedText] = useState(null);
  const { runAction, isBusy, error } = useAsyncAction(async ({ codeText }) => {
    setSubmittedText(codeText);
    const matchId = await acceptInvite(findInviteCode(codeText));
    if (navigation.isFocused()) navigation.replace('Conversation', { matchId });
  });
  const form = useForm({
    initialValues: { codeText: linkedCode && formatInviteCode(linkedCode) },
    schema: inviteFormSchema,
    onSubmit: runAction,
  });
  const requestError = form.values.codeText === submittedText ? error : null;

  const footer = (
    <>
      <Button
        label="Accept invite"
        isBusy={isBusy}
        disabled={isOffline}
        onPress={form.submitForm}
      />
      <CommunityRulesLink prefix="Buddies follow the" />
    </>
  );
  return (
    <MatchingLayout title="Join a friend" footer={footer}>
      <PageTitle {...(linkedCode ? LINK_TITLES : ENTRY_TITLES)} />
      <View style={styles.field}>
        <TextField
          label="Invite code"
          variant="heading"
          placeholder="XXXX-XXXX"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          value={form.values.codeText}
          error={form.errors.codeText ?? getMatchingErrorMessage(requestError)}
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={(text) => form.setFieldValue('codeText', reduceToInviteCode(text))}
          onSubmitEditing={isOffline ? undefined : form.submitForm}
          style={styles.input}
        />
      </View>
      <InviteBenefits />
    </MatchingLayout>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.md },
  input: { letterSpacing: 2 },
});
