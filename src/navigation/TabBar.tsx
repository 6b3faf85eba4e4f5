import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { flow } from '../components/flow';
import { Glyph } from '../components/Glyph';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useLook } from '../context/LookContext';
import { useWaitingEntries } from '../hooks/journal';
import { useIsTyping } from '../hooks/useIsTyping';
import { radius, sizes, space } from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Dashboard: LayoutDashboard,
  Journal: BookOpen,
  Reports: FileText,
  Statistics: ChartLine,
  Me: UserRound,
};

/** The stock bar clips Arabic labels. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t, paint, colors, format } = useLook();
  const waiting = useWaitingEntries().data?.length ?? 0;
  const isTyping = useIsTyping();
  if (state.routes.length < 2 || isTyping) return null;

  return (
    <View style={[styles.bar, paint.surface]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isCurrent = index === state.index;
          const count = name === 'Journal' ? waiting : 0;
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isCurrent}
              accessibilityHint={count > 0 ? t('approvals.waiting', { count }) : undefined}
              onPress={() => navigation.navigate(name, route.params)}
              style={[styles.tab, flow.centred]}
            >
              <View style={[styles.icon, isCurrent && paint.tint]}>
                <Glyph icon={ICONS[name]} color={isCurrent ? 'accent' : 'muted'} />
                {count > 0 && (
                  <View style={[styles.count, { backgroundColor: colors.tones.danger.solid }]}>
                    <Text size="caption" bold color="onPrimary" align="center" allowFontScaling={false}>
                      {format.number(count)}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                size="caption"
                bold={isCurrent}
                color={isCurrent ? 'accent' : 'muted'}
                align="center"
                allowFontScaling={false}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheet,
    paddingHorizontal: space.xs,
  },
  tab: { flexGrow: 1, minWidth: 60, paddingTop: 6, paddingBottom: space.xs },
  icon: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.card },
  count: {
    position: 'absolute',
    top: -4,
    end: -2,
    minWidth: 19,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
