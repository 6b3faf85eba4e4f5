import { CHART_FRESH_FOR_MS } from '../config/limits';
import { useWorkspace, type Workspace } from '../context/WorkspaceContext';
import { accountsById } from '../domain/chart';
import type { PeriodChoice } from '../domain/periods';
import { keyOf } from '../stores/figures';
import type { Account, LedgerLine } from '../types/accounts';
import { isFailure } from '../types/errors';
import { useRangeOf, useWording } from './app';
import { usePagedRead, useRead, type Source } from './reads';

const balancesSource = ({ desk, member }: Workspace): Source<Account[]> => ({
  queryKey: keyOf(member, 'accounts', 'chart'),
  queryFn: () => desk.system.listAccounts(member.companyId),
});

const chartSource = (workspace: Workspace): Source<Account[]> => ({
  ...balancesSource(workspace),
  staleTime: CHART_FRESH_FOR_MS,
});

export const prefetchChart = (workspace: Workspace) =>
  workspace.desk.figures.client.prefetchQuery(chartSource(workspace));

/** The chart with today's balances. */
export const useAccountBalances = () => useRead(balancesSource(useWorkspace()));

/** The chart for its names, which seldom change. */
export const useChart = (enabled = true) => useRead(chartSource(useWorkspace()), enabled);

export function useAccountLookup(enabled = true) {
  const chart = useChart(enabled);
  return { ...chart, data: chart.data && accountsById(chart.data) };
}

export function useAccount(id: string, enabled = true) {
  const { desk, member } = useWorkspace();
  return useRead(
    { queryKey: keyOf(member, 'accounts', 'one', id), queryFn: () => desk.system.getAccount(member.companyId, id) },
    enabled,
  );
}

/** One account of the chart. One that is newer than the phone's chart is fetched by itself. */
export function useNamedAccount(id: string) {
  const { t, format } = useWording();
  const lookup = useAccountLookup();
  const known = lookup.data?.get(id);
  const fetched = useAccount(id, id !== '' && !known && Boolean(lookup.data ?? lookup.error));
  const account = known ?? fetched.data;
  const title = account ? format.name(account) : t(fetched.error ? 'accounts.unknown' : 'common.loading');
  return { account, title, isGone: isFailure(fetched.error, 'gone') };
}

export const idOfLedgerLine = ({ entryId, lineId }: LedgerLine): string => `${entryId}/${lineId}`;

export function useLedger(id: string, period: PeriodChoice) {
  const { desk, member } = useWorkspace();
  const rangeOf = useRangeOf();

  async function fetchPage(cursor: string | undefined) {
    const range = rangeOf(period);
    return { ...(await desk.system.getLedger(member.companyId, id, range, cursor)), range };
  }
  return usePagedRead({ queryKey: keyOf(member, 'ledger', id, period), fetchPage, idOf: idOfLedgerLine });
}
