import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { EstimateListScreen } from '../screens/estimate/EstimateListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OfferListScreen } from '../screens/offer/OfferListScreen';
import { ResumeListScreen } from '../screens/resume/ResumeListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Estimates" component={EstimateListScreen} />
      <Tabs.Screen name="Resumes" component={ResumeListScreen} />
      <Tabs.Screen name="Offers" component={OfferListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
