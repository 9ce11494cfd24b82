import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import List from 'lucide-react-native/icons/list';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHealthSync } from '../hooks/useHealthSync';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrendsScreen } from '../screens/trends/TrendsScreen';
import { colors, textStyles } from '../theme';
import { ToastHost } from './ToastHost';

const TAB_BAR_CONTENT_HEIGHT = 56;

const Tab = createBottomTabNavigator();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.brand,
    background: colors.screenBackground,
    card: colors.screenBackground,
    border: colors.divider,
  },
};

function createTabOptions(label: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ color }) => <Icon size={24} color={color} strokeWidth={1.8} />,
  };
}

const TABS = [
  { name: 'Today', component: TodayScreen, icon: Sun },
  { name: 'Log', component: LogScreen, icon: List },
  { name: 'Trends', component: TrendsScreen, icon: ChartLine },
  { name: 'Insights', component: InsightsScreen, icon: ChartScatter },
  { name: 'Settings', component: SettingsScreen, icon: SettingsIcon },
];

export function TabNavigator(): ReactElement {
  useHealthSync();
  const tabBarHeight = TAB_BAR_CONTENT_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarStyle: { height: tabBarHeight },
          tabBarInactiveTintColor: colors.textTertiary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: textStyles.footnoteStrong,
          tabBarAllowFontScaling: false,
        }}
      >
        {TABS.map(({ name, component, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={createTabOptions(name, icon)}
          />
        ))}
      </Tab.Navigator>
      <ToastHost tabBarHeight={tabBarHeight} />
    </NavigationContainer>
  );
}
