import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ConversationScreen } from '../components/chat/ConversationScreen';
import { OutboxSender } from '../components/chat/OutboxSender';
import { InviteEvents } from '../components/invites/InviteEvents';
import { InviteScreen } from '../components/invites/InviteScreen';
import { ListDetailScreen } from '../components/lists/ListDetailScreen';
import { MatchingScreen } from '../components/matching/MatchingScreen';
import { SearchScreen } from '../components/planning/SearchScreen';
import { TodayScreen } from '../components/planning/TodayScreen';
import { UpcomingScreen } from '../components/planning/UpcomingScreen';
import { ProfileEditScreen } from '../components/profile/ProfileEditScreen';
import { AboutScreen } from '../components/settings/AboutScreen';
import { BlockedUsersScreen } from '../components/settings/BlockedUsersScreen';
import { NotificationEffects } from '../components/settings/NotificationEffects';
import { BlocksHistoryScreen } from '../components/stats/BlocksHistoryScreen';
import { DailyGoalEffects } from '../components/stats/DailyGoalEffects';
import { TaskEditScreen } from '../components/taskEdit/TaskEditScreen';
import { FocusScreen } from '../components/timer/FocusScreen';
import { TimerEffects } from '../components/timer/TimerEffects';
import { ImportExportScreen } from '../components/transfer/ImportExportScreen';
import { useTheme } from '../ui/theme';
import { MainTabs } from './MainTabs';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // Without animation, a covered screen would get `display: 'none'`. A FlashList on it would then
  // measure its rows at a height of 0 and mount all of them.
  detachPreviousScreen: false,
};

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

export function MainStack() {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Group screenOptions={isMotionReduced ? { animation: 'none' } : {}}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen name="Today" component={TodayScreen} />
          <Stack.Screen name="Upcoming" component={UpcomingScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Matching" component={MatchingScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="BlocksHistory" component={BlocksHistoryScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="ImportExport" component={ImportExportScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}>
          <Stack.Screen
            name="TaskEdit"
            component={TaskEditScreen}
            getId={({ params }) => params.taskId}
          />
          <Stack.Screen name="Focus" component={FocusScreen} />
          <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {/* These run for as long as the user is signed in, whichever screen is open. */}
      <DailyGoalEffects />
      <InviteEvents />
      <NotificationEffects />
      <OutboxSender />
      <TimerEffects />
    </NavigationContainer>
  );
}
