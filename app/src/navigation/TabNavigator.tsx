import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { EvaluationsScreen } from '../screens/evaluations/EvaluationsScreen';
import { RubricsScreen } from '../screens/rubrics/RubricsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FONTS, useColors } from '../theme';
import { getText } from '../translations/getText';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Evaluations: 'hexagon-slice-4',
  Rubrics: 'tune-variant',
  Settings: 'cog-outline',
};

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: getText(`tabs.${route.name}`),
        tabBarAccessibilityLabel: getText(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={24} color={focused ? 'accent' : 'textSecondary'} />
        ),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      })}
    >
      <Tab.Screen name="Evaluations" component={EvaluationsScreen} />
      <Tab.Screen name="Rubrics" component={RubricsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
