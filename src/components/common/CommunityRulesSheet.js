import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const RULES = [
  {
    icon: 'heartHandshake',
    title: 'Be kind',
    text: 'No harassment, hate, threats or sexual content.',
  },
  {
    icon: 'target',
    title: 'Come to focus',
    text: 'This is not a place for dating, selling or spam.',
  },
  {
    icon: 'lock',
    title: 'Keep private things private',
    text: "Don't ask for or share addresses, passwords or payment details.",
  },
  {
    icon: 'flag',
    title: 'Speak up',
    text: 'You can unmatch, report or block at any time. Accounts that break these rules are disabled.',
  },
];

export function CommunityRulesSheet({ onClose }) {
  return (
    <Sheet title="Community rules" onClose={onClose}>
      {RULES.map(({ icon, title, text }) => (
        <View key={title} style={styles.rule}>
          <IconTile icon={icon} />
          <View style={styles.ruleText}>
            <Text variant="row">{title}</Text>
            <Text variant="callout" color="textMuted">
              {text}
            </Text>
          </View>
        </View>
      ))}
      <Button label="Got it" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
  ruleText: { flex: 1 },
});
