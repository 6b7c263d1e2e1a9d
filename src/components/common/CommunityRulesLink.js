import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MAX_BAR_FONT_SCALE } from '../../ui/typography';
import { CommunityRulesSheet } from './CommunityRulesSheet';

/** A footer sentence that starts with `prefix` and ends with a link to the rules. */
export function CommunityRulesLink({ prefix }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        role="link"
        label={`${prefix} Community rules`}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      >
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {prefix}{' '}
          <Text
            variant="caption"
            weight="bold"
            color="primary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            Community rules
          </Text>
          .
        </Text>
      </Touchable>
      {isOpen && <CommunityRulesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', margin: -SPACING.md, paddingVertical: SPACING.md },
});
