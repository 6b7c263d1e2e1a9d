import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ListIndexScreen } from '../components/lists/ListIndexScreen';
import { FEATURES } from './features';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Todo"
        component={ListIndexScreen}
        options={{ title: 'To-Do', icon: 'listChecks' }}
      />
      {FEATURES.flatMap((feature) => feature.tabs).map(({ name, component, ...options }) => (
        <Tabs.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tabs.Navigator>
  );
}
