import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoardScreen } from '../../features/board';
import { CalendarScreen } from '../../features/calendar';
import { HomeScreen } from '../../features/home';
import { MessagesHeaderButton } from '../../features/messages';
import { MoreScreen } from '../../features/more';
import { NoticesScreen, useUnreadNoticeCount } from '../../features/notices';
import { useTranslation } from '../../shared/i18n';
import type { TabParamList } from '../../shared/navigation';
import {
  formatBadgeCount,
  TabHeaderActionsContext,
  useTheme,
} from '../../shared/ui';

const Tab = createBottomTabNavigator<TabParamList>();

const HEADER_ACTIONS = <MessagesHeaderButton />;
const TAB_BAR_HEIGHT = 60;
const LABEL_STYLE = {
  fontSize: 12,
  lineHeight: 16,
  fontWeight: '600',
} as const;

const TABS = [
  { name: 'Home', component: HomeScreen, labelKey: 'tabs.home', Glyph: House },
  {
    name: 'Notices',
    component: NoticesScreen,
    labelKey: 'tabs.notices',
    Glyph: Megaphone,
  },
  {
    name: 'Board',
    component: BoardScreen,
    labelKey: 'tabs.board',
    Glyph: Newspaper,
  },
  {
    name: 'Calendar',
    component: CalendarScreen,
    labelKey: 'tabs.calendar',
    Glyph: CalendarDays,
  },
  {
    name: 'More',
    component: MoreScreen,
    labelKey: 'tabs.more',
    Glyph: LayoutGrid,
  },
] as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadNoticeCount = useUnreadNoticeCount();

  return (
    <TabHeaderActionsContext.Provider value={HEADER_ACTIONS}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.mutedForeground,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: LABEL_STYLE,
          tabBarBadgeStyle: {
            backgroundColor: colors.destructive,
            color: colors.destructiveForeground,
            fontSize: 12,
            fontWeight: '700',
            top: -4,
            end: -10,
          },
          tabBarAllowFontScaling: false,
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingTop: 2,
          },
        }}
      >
        {TABS.map(({ name, component, labelKey, Glyph }) => {
          const label = t(labelKey);
          const count = name === 'Notices' ? unreadNoticeCount : 0;
          return (
            <Tab.Screen
              key={name}
              name={name}
              component={component}
              options={{
                title: label,
                tabBarAccessibilityLabel:
                  count > 0 ? t('labelWithCount', { label, count }) : label,
                tabBarBadge: count > 0 ? formatBadgeCount(count) : undefined,
                tabBarIcon: ({ color, focused }) => (
                  <Glyph
                    color={color}
                    size={23}
                    strokeWidth={focused ? 2.3 : 1.9}
                  />
                ),
              }}
            />
          );
        })}
      </Tab.Navigator>
    </TabHeaderActionsContext.Provider>
  );
}
