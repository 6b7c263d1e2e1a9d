import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Illustration } from '../../ui/artwork/Illustration';
import { useIsLargeText } from '../../ui/breakpoints';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';

// The page gutters, the card's padding and the heading on one line.
const RESERVED_WIDTH = 264;

export function FindPartnerCard() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const illustrationWidth = Math.min(112, useWindowDimensions().width - RESERVED_WIDTH);
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text
            role="heading"
            variant="heading"
            color="onHero"
            maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          >
            Find a FocusBuddy
          </Text>
          <Text variant="callout" color="onHeroMuted">
            Starting is easier when someone works beside you.
          </Text>
        </View>
        {!isLargeText && <Illustration name="partners" width={illustrationWidth} />}
      </View>
      <ButtonRow>
        <Button
          isCompact
          label="Find a buddy"
          variant="heroPrimary"
          onPress={() => navigation.navigate('Matching')}
        />
        <Button
          isCompact
          label="Invite a friend"
          variant="heroSecondary"
          onPress={() => navigation.navigate('Invite')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
});
