import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePartner } from '../../hooks/usePartner';
import { usePartnerTimer } from '../../hooks/usePartnerTimer';
import { useTimerControls } from '../../hooks/useTimerControls';
import { useIsLargeText } from '../../ui/breakpoints';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { TextButton } from '../../ui/TextButton';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { KeepScreenAwake } from './KeepScreenAwake';
import { MemberTimer } from './MemberTimer';
import { TimerCaption } from './TimerCaption';
import { TimerIconButton } from './TimerIconButton';
import { TimerSheets } from './TimerSheets';

const MIN_EXPANDED_WINDOW_HEIGHT = 540;

function useIsCompact() {
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  return useWindowDimensions().height < MIN_EXPANDED_WINDOW_HEIGHT || isKeyboardOpen;
}

/** A solo session, or one from another conversation, is not broadcast to this partner. */
function PrivateSessionNote({ partner, onStartShared }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.note]}>
      <Icon name="eyeOff" size={15} color="onHeroMuted" />
      <TimerCaption variant="caption" numberOfLines={3} style={styles.noteText}>
        {`${partner.firstName} can't see this timer`}
      </TimerCaption>
      <TextButton
        label="Start one here"
        color="onHero"
        maxFontScale={MAX_CHROME_FONT_SCALE}
        onPress={onStartShared}
      />
    </View>
  );
}

/** The user's timer beside the partner's, for the conversation of the active match `matchId`. */
export const TimerPanel = memo(function TimerPanel({ matchId }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const partner = usePartner(matchId);
  const partnerTimer = usePartnerTimer(matchId);
  const controls = useTimerControls({ matchId });
  const { session, timer, title, startAction, pauseAction, stopAction } = controls;
  const actions = session ? [pauseAction, stopAction] : [startAction];
  const ownTitle = isLargeText && timer.state === 'ready' ? 'Pick a task' : title;
  if (!partner) return null;

  return (
    <Card variant="hero" style={[styles.panel, isCompact && styles.compactPanel]}>
      <View style={styles.row}>
        <MemberTimer name="You" timer={timer} title={ownTitle} isCompact={isCompact} />
        {!isCompact && <View style={styles.divider} />}
        <MemberTimer
          name={partner.firstName}
          timer={partnerTimer}
          title={partnerTimer?.taskTitle ?? 'No timer yet'}
          isCompact={isCompact}
        />
        {isCompact && actions.map((action, index) => <TimerIconButton key={index} {...action} />)}
      </View>
      {!isCompact && (
        <View style={styles.row}>
          {actions.map((action, index) => (
            <Button
              key={index}
              isCompact
              isIconFilled
              variant="heroSecondary"
              maxFontScale={MAX_CHROME_FONT_SCALE}
              style={styles.fill}
              {...action}
            />
          ))}
        </View>
      )}
      {!isCompact && session && session.matchId !== matchId && (
        <PrivateSessionNote partner={partner} onStartShared={startAction.onPress} />
      )}
      <KeepScreenAwake session={session} />
      <TimerSheets controls={controls} />
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: 10, marginHorizontal: SPACING.md, marginTop: 2, zIndex: 1 },
  compactPanel: {
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.input + SPACING.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  divider: {
    width: 1,
    alignSelf: 'stretch',
    marginLeft: 2,
    marginRight: SPACING.sm,
    backgroundColor: colors.heroRaised,
  },
  noteText: { flex: 1, marginVertical: SPACING.xs },
  note: { marginTop: -6, marginBottom: -SPACING.md },
}));
