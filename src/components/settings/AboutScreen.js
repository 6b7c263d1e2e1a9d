import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAppConfig } from '../../config/appConfig';
import { useContactEmail } from '../../hooks/useContactEmail';
import { Illustration } from '../../ui/artwork/Illustration';
import { IconParagraph } from '../../ui/IconParagraph';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';
import { CommunityRulesSheet } from '../common/CommunityRulesSheet';

const DATA_STATEMENTS = [
  {
    icon: 'cloudUpload',
    title: 'What we keep',
    text: 'Your Google sign-in and email address, profile, lists, tasks, focus time, Blocks, posters, matches, messages and who you blocked. There are no ads or trackers.',
  },
  {
    icon: 'users',
    title: 'What buddies see',
    text: 'Your name, photo and topics, your conversation and shared list, and the task you time with them. Never your email address or your own lists.',
  },
  {
    icon: 'flag',
    title: 'When someone reports',
    text: 'The last 50 messages of that conversation are kept for review, even after an account is deleted.',
  },
  {
    icon: 'trash',
    title: 'When you delete your account',
    text: 'Your profile goes at once, and your lists, focus time, Blocks and posters within 30 days. Buddies keep their copy of a shared list, and your messages under “Deleted user”.',
  },
];

export function AboutScreen({ navigation }) {
  const { contactEmail, composeEmail } = useContactEmail();
  // The zero-width space is the line break opportunity for large text.
  const wrappableEmail = contactEmail.replace('@', '\u200B@');
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  return (
    <Screen isScrollable header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <Illustration name="partners" width={160} />
        <Text variant="heading" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
          Focus Buddy Do
        </Text>
        <Text selectable variant="callout" color="textMuted">
          Version {getAppConfig().version}
        </Text>
      </View>
      <RowGroup>
        <Row icon="heartHandshake" label="Community rules" onPress={() => setAreRulesOpen(true)} />
        <Row icon="mail" label="Contact us" description={wrappableEmail} onPress={composeEmail} />
      </RowGroup>
      <SectionHeader title="Your data" />
      <RowGroup>
        {DATA_STATEMENTS.map((statement) => (
          <IconParagraph key={statement.title} {...statement} style={styles.statement} />
        ))}
      </RowGroup>
      {areRulesOpen && <CommunityRulesSheet onClose={() => setAreRulesOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xl },
  statement: { padding: SPACING.lg },
});
