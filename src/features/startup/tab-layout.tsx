import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { fontFamilies, useTheme } from '@/theme';

const TABS = [
  { route: 'index', titleKey: 'ui.tabs.home', icon: 'home' },
  { route: 'templates', titleKey: 'ui.tabs.templates', icon: 'airplane' },
  { route: 'history', titleKey: 'ui.tabs.history', icon: 'time' },
  { route: 'settings', titleKey: 'ui.tabs.settings', icon: 'settings' },
] as const;

const TAB_BAR_HEIGHT = 56;

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 15 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ route, titleKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? 'accent' : 'tertiary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
