import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSessionActions } from '../../hooks/useSession';
import { GoogleMark } from '../../ui/artwork/GoogleMark';
import { Illustration } from '../../ui/artwork/Illustration';
import { Banner } from '../../ui/Banner';
import { useIsLargeText, useIsShortScreen } from '../../ui/breakpoints';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE } from '../../ui/typography';
import { CommunityRulesLink } from '../common/CommunityRulesLink';
import { SignOutNotice } from '../settings/SignOutNotice';

const BENEFITS = [
  { icon: 'listChecks', text: 'Plan your day in seconds' },
  { icon: 'users', text: 'Focus with a buddy, live' },
  { icon: 'image', text: 'Turn finished tasks into art' },
];

export function SignInScreen() {
  const { runAction: startSignIn, isBusy, error } = useAsyncAction(useSessionActions().signIn);
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isCompact = isShortScreen || isLargeText;
  const footer = (
    <>
      <SignOutNotice />
      {error && <Banner tone="danger" icon="circleAlert" message="Sign-in failed, try again" />}
      <Button
        label="Continue with Google"
        leading={<GoogleMark />}
        maxFontScale={MAX_BAR_FONT_SCALE}
        isBusy={isBusy}
        onPress={startSignIn}
      />
      <CommunityRulesLink prefix="By continuing you accept the" />
    </>
  );

  return (
    <Screen isScrollable footer={footer} contentStyle={styles.content}>
      <Illustration name="partners" width={isCompact ? 170 : 296} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        Focus Buddy Do
      </Text>
      <Text color="textMuted" align="center">
        Get things done, side by side.
      </Text>
      <View style={[styles.benefits, !isCompact && styles.spacedBenefits]}>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={styles.benefit}>
            <IconTile icon={icon} />
            <Text variant="row" style={styles.benefitText}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm, fontSize: 34, lineHeight: 44 },
  benefits: { gap: SPACING.md, marginTop: SPACING.md },
  spacedBenefits: { marginTop: SPACING.xxl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flexShrink: 1 },
});
