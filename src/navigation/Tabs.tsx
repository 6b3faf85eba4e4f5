import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, useState, type ReactNode } from 'react';
import { useLook } from '../context/LookContext';
import { useCan } from '../hooks/app';
import { ScreenFrame } from '../layout/ScreenFrame';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const inTabFrame = ({ children }: { children: ReactNode }) => <TabFrame>{children}</TabFrame>;

/** A tab that is not chosen is first drawn, and drawn again in a new language or theme, only when there is time to spare. */
function TabFrame({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const look = useLook();
  const [shownLook, setShownLook] = useState(isChosen ? look : null);
  if (isChosen && shownLook !== look) setShownLook(look);
  return (
    <ScreenFrame>
      <Activity mode={shownLook === look ? 'visible' : 'hidden'}>{children}</Activity>
    </ScreenFrame>
  );
}

// With inline requires, `getComponent` keeps a screen's code from running until it is opened.
export function Tabs() {
  const readsBooks = useCan('readBooks');
  return (
    <Tab.Navigator tabBar={drawTabBar} screenLayout={inTabFrame} screenOptions={{ headerShown: false }}>
      {readsBooks && (
        <>
          <Tab.Screen name="Dashboard" getComponent={() => DashboardScreen} />
          <Tab.Screen name="Journal" getComponent={() => JournalScreen} />
          <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
          <Tab.Screen name="Statistics" getComponent={() => StatisticsScreen} />
        </>
      )}
      <Tab.Screen name="Me" getComponent={() => MeScreen} />
    </Tab.Navigator>
  );
}
