import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useList } from '../../hooks/useLists';
import { useIsLoaded } from '../../hooks/useSync';
import { useTimerControls } from '../../hooks/useTimerControls';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { MAX_LARGE_TITLE_LENGTH } from '../../ui/typography';
import { SPACING } from '../../ui/theme';
import { getTargetSec } from '../../utils/timer/timerTarget';
import { SyncBanners } from '../sync/SyncBanners';
import { FocusRing } from './FocusRing';
import { KeepScreenAwake } from './KeepScreenAwake';
import { PartnerTimerPill } from './PartnerTimerPill';
import { TimerCaption } from './TimerCaption';
import { TimerSheets } from './TimerSheets';

function FocusTitle({ controls: { session, task, title } }) {
  const list = useList(task?.listId);
  const isTaskDeleted = useIsLoaded('tasks') && session && !task;
  return (
    <View style={styles.title}>
      <TimerCaption align="center">
        {isTaskDeleted ? 'Task deleted. Your time still counts.' : list?.name}
      </TimerCaption>
      <Text
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="onHero"
        align="center"
        numberOfLines={3}
      >
        {title}
      </Text>
    </View>
  );
}

function FocusButtons({ controls: { session, startAction, pauseAction, stopAction } }) {
  if (!session) return <Button isIconFilled variant="heroPrimary" {...startAction} />;
  return (
    <ButtonRow>
      <Button isIconFilled variant="heroSecondary" {...stopAction} />
      <Button isIconFilled variant="heroPrimary" {...pauseAction} />
    </ButtonRow>
  );
}

export function FocusScreen({ navigation }) {
  const isFocused = useIsFocused();
  const controls = useTimerControls({ opensPicker: true, onFinished: navigation.goBack });
  const { session, task, timer } = controls;
  const header = (
    <ScreenHeader
      title="Focus"
      backIcon="chevronDown"
      backLabel="Close"
      color="onHero"
      onBack={navigation.goBack}
    />
  );

  return (
    <>
      <Screen
        isScrollable
        background="hero"
        header={header}
        footer={<FocusButtons controls={controls} />}
      >
        <SyncBanners />
        <View style={styles.content}>
          <FocusTitle controls={controls} />
          <FocusRing key={session?.id} timer={timer} targetSec={getTargetSec(task)} />
          <View style={styles.partner}>
            {session?.matchId && <PartnerTimerPill matchId={session.matchId} />}
          </View>
        </View>
      </Screen>
      {isFocused && <StatusBar style="light" />}
      <KeepScreenAwake session={session} />
      <TimerSheets controls={controls} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    maxHeight: 580,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    marginVertical: 'auto',
  },
  title: { alignSelf: 'stretch', gap: SPACING.xs },
  // The pill's height is reserved, so that the ring does not move when the partner's timer loads.
  partner: { minHeight: 44, alignSelf: 'stretch', alignItems: 'center' },
});
