import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatIndexScreen } from '../components/chatIndex/ChatIndexScreen';
import { ListIndexScreen } from '../components/lists/ListIndexScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { StatsScreen } from '../components/stats/StatsScreen';
import { WallScreen } from '../components/wall/WallScreen';
import { useTotalUnreadCount } from '../hooks/useConversations';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function MainTabs() {
  const unreadCount = useTotalUnreadCount();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Todo"
        component={ListIndexScreen}
        options={{ title: 'To-Do', icon: 'listChecks' }}
      />
      <Tabs.Screen
        name="Chat"
        component={ChatIndexScreen}
        options={{ title: 'Chat', icon: 'messageCircle', badgeCount: unreadCount }}
      />
      <Tabs.Screen name="Wall" component={WallScreen} options={{ title: 'Wall', icon: 'image' }} />
      <Tabs.Screen
        name="Stats"
        component={StatsScreen}
        options={{ title: 'Stats', icon: 'chartLine' }}
      />
      <Tabs.Screen
        name="Profile"
        component={SettingsScreen}
        options={{ title: 'Profile', icon: 'user' }}
      />
    </Tabs.Navigator>
  );
}
