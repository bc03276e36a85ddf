import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { MiniPlayer } from '@/components/tourRun/MiniPlayer';
import { FloatingTabs } from '@/components/ui/FloatingTabs';
import { Icon } from '@/components/ui/Icon';

const TABS = [
  { routeName: 'index', titleKey: 'common.tabs.map', icon: 'map' },
  { routeName: 'nearby', titleKey: 'common.tabs.nearby', icon: 'compass' },
  { routeName: 'topics', titleKey: 'common.tabs.topics', icon: 'library' },
  { routeName: 'tours', titleKey: 'common.tabs.tours', icon: 'headset' },
  { routeName: 'account', titleKey: 'common.tabs.account', icon: 'person' },
] as const;

export function MainTabs() {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <FloatingTabs {...props} hasScrim={props.state.routes[props.state.index]?.name !== 'index'}>
          <MiniPlayer />
        </FloatingTabs>
      )}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused, size }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'text' : 'textSecondary'}
                size={size}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
