import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type {ComponentType, ReactNode} from 'react';

import {ChecklistsScreen} from '@/screens/ChecklistsScreen';
import {HomeListScreen} from '@/screens/HomeListScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {TasksScreen} from '@/screens/TasksScreen';

import type {RouteParams, TabParams} from './routes';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';
import {
  BROWSING_SCREENS,
  FULL_SCREENS,
  SCREENS_WITHOUT_BACK_GESTURE,
  type ScreenRegistry,
} from './screenRegistry';
import {TabBar} from './TabBar';

const Stack = createStackNavigator<RouteParams>();
const Tab = createBottomTabNavigator<TabParams>();

// Without `flex: 1` a card grows with its content, and lists render every row.
const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};

function renderScreenLayout({children}: {children: ReactNode}) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function renderScreens(registry: ScreenRegistry) {
  return (Object.keys(registry) as (keyof RouteParams)[]).map(name => (
    <Stack.Screen
      key={name}
      name={name}
      component={registry[name] as ComponentType}
      options={
        SCREENS_WITHOUT_BACK_GESTURE.includes(name)
          ? {gestureEnabled: false}
          : undefined
      }
    />
  ));
}

function HomesNavigator() {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name="HomeList" component={HomeListScreen} />
      {renderScreens(BROWSING_SCREENS)}
    </Stack.Navigator>
  );
}

function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Homes" component={HomesNavigator} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Checklists" component={ChecklistsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {renderScreens({...BROWSING_SCREENS, ...FULL_SCREENS})}
    </Stack.Navigator>
  );
}
