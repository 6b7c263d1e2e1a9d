import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { IconParagraph } from '../../ui/IconParagraph';
import { Sheet } from '../../ui/Sheet';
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
      {RULES.map((rule) => (
        <IconParagraph key={rule.title} {...rule} style={styles.rule} />
      ))}
      <Button label="Got it" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { marginBottom: SPACING.xs },
});
