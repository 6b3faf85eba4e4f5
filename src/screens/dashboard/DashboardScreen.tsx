import { useCallback, useState } from 'react';
import { Later } from '../../components/Later';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useWorkspace, type Workspace } from '../../context/WorkspaceContext';
import { PRESET_OF_DASHBOARD } from '../../domain/periods';
import { prefetchChart } from '../../hooks/accounts';
import { useCan, useWording } from '../../hooks/app';
import { prefetchJournal } from '../../hooks/journal';
import { useDashboard, useEarlierFigures } from '../../hooks/reports';
import { useFetchAhead } from '../../hooks/useFetchAhead';
import { describeRange } from '../../i18n/reportWords';
import type { TabProps } from '../../navigation/routes';
import { DetailPage } from '../../templates/DetailPage';
import { Loaded } from '../../templates/ReadStates';
import { DASHBOARD_PERIODS, type DashboardPeriod } from '../../types/dashboard';
import type { Entry } from '../../types/journal';
import { LocalDrafts } from '../journal/LocalDrafts';
import { NewEntryButton } from '../journal/NewEntryButton';
import { ActivityCard } from './ActivityCard';
import { FigureCards } from './FigureCards';
import { PendingCard } from './PendingCard';
import { RejectedCard } from './RejectedCard';

export function DashboardScreen({ navigation }: TabProps<'Dashboard'>) {
  const wording = useWording();
  const { t } = wording;
  const { profile } = useWorkspace();
  const decides = useCan('decideEntries');
  const [period, setPeriod] = useState<DashboardPeriod>('mtd');
  const { dashboard, range } = useDashboard(period);
  const { earlier, earlierRange } = useEarlierFigures(period, range);
  const prepareJournal = useCallback(
    async (workspace: Workspace) => {
      await prefetchJournal(workspace);
      // Preloading replaces a tab's parameters, and the journal's hold its filter.
      const isInUse = navigation.getState().routes.some(({ name, params }) => name === 'Journal' && params);
      if (navigation.isFocused() && !isInUse) navigation.preload('Journal');
    },
    [navigation],
  );
  useFetchAhead(dashboard.data !== undefined, prepareJournal);
  useFetchAhead(dashboard.data !== undefined, prefetchChart);

  const openEntry = useCallback(
    (listed: Entry) => navigation.navigate('Entry', { id: listed.id, listed }),
    [navigation],
  );
  const openEntryById = useCallback((id: string) => navigation.navigate('Entry', { id }), [navigation]);
  const openStatement = useCallback(
    () => navigation.navigate('Report', { kind: 'income-statement', period: PRESET_OF_DASHBOARD[period] }),
    [navigation, period],
  );
  const seeAllPending = useCallback(
    () => (decides ? navigation.navigate('Approvals') : navigation.navigate('Journal', { status: 'pending' })),
    [navigation, decides],
  );

  return (
    <DetailPage
      heading={{ eyebrow: t('dashboard.welcome', { name: profile.user.displayName }), title: t('tabs.Dashboard') }}
      floating={<NewEntryButton />}
    >
      <Segments
        label={t('periods.period')}
        options={DASHBOARD_PERIODS}
        value={period}
        nameOf={(option) => t(`dashboard.periods.${option}`)}
        onChange={setPeriod}
      />
      <Text color="muted">
        <Text bold color="secondary">
          {describeRange(range, false, wording)}
        </Text>
        {earlier.data &&
          earlierRange &&
          ` ${t('periods.against', { range: describeRange(earlierRange, false, wording) })}`}
      </Text>
      <Loaded read={dashboard}>
        {(data) => <FigureCards figures={data} earlier={earlier.data} onPress={openStatement} />}
      </Loaded>
      <LocalDrafts />
      {dashboard.data && (
        <Later>
          <RejectedCard />
          <PendingCard entries={dashboard.data.pendingEntries} onOpen={openEntry} onSeeAll={seeAllPending} />
          <ActivityCard activity={dashboard.data.recentActivity} onOpenEntry={openEntryById} />
        </Later>
      )}
    </DetailPage>
  );
}
