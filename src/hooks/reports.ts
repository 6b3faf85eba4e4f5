import { useWorkspace, type Workspace } from '../context/WorkspaceContext';
import { comparedRange, PRESET_OF_DASHBOARD, type Comparison, type PeriodChoice } from '../domain/periods';
import { comparedReportRange } from '../domain/reportPeriods';
import { keyOf } from '../stores/figures';
import type { DashboardPeriod } from '../types/dashboard';
import type { Report, ReportKind } from '../types/reports';
import type { OpenRange } from '../types/wire';
import { useRangeOf } from './app';
import { useRead } from './reads';

// A reply is saved under the period that was chosen, with the days that it covered. So yesterday's
// "this month" still opens offline, and never under today's dates.

export function useDashboard(period: DashboardPeriod) {
  const { desk, member } = useWorkspace();
  const rangeOf = useRangeOf();
  const preset = PRESET_OF_DASHBOARD[period];

  const dashboard = useRead({
    queryKey: keyOf(member, 'dashboard', period),
    queryFn: async () => ({ range: rangeOf(preset), ...(await desk.system.getDashboard(member.companyId, period)) }),
  });
  return { dashboard, range: dashboard.data?.range ?? rangeOf(preset) };
}

/** The dashboard's three figures for the same span of the period before. */
export function useEarlierFigures(period: DashboardPeriod, range: OpenRange) {
  const { desk, member } = useWorkspace();
  const earlierRange = comparedRange(PRESET_OF_DASHBOARD[period], range, 'previous');

  async function queryFn() {
    const { revenue, expenses, netIncomeMinor } = await desk.system.getIncomeStatement(
      member.companyId,
      earlierRange ?? range,
    );
    return { revenueMinor: revenue.totalMinor, expensesMinor: expenses.totalMinor, netIncomeMinor };
  }
  return {
    earlierRange,
    earlier: useRead({ queryKey: keyOf(member, 'report', 'totals', earlierRange), queryFn }, earlierRange !== null),
  };
}

async function fetchReport(
  { desk: { system }, company: { id } }: Workspace,
  kind: ReportKind,
  range: OpenRange,
): Promise<Report> {
  switch (kind) {
    case 'trial-balance':
      return { kind, ...(await system.getTrialBalance(id, range.to)) };
    case 'balance-sheet':
      return { kind, ...(await system.getBalanceSheet(id, range.to)) };
    case 'income-statement':
      return { kind, ...(await system.getIncomeStatement(id, range)) };
    case 'cash-flow':
      return { kind, ...(await system.getCashFlow(id, range)) };
  }
}

export function useReport(kind: ReportKind, period: PeriodChoice, comparison: Comparison) {
  const workspace = useWorkspace();
  const rangeOf = useRangeOf();

  const current = useRead({
    queryKey: keyOf(workspace.member, 'report', kind, period),
    async queryFn() {
      const asked = rangeOf(period);
      return { asked, ...(await fetchReport(workspace, kind, asked)) };
    },
  });

  const range = current.data?.asked ?? rangeOf(period);
  const earlierRange = comparedReportRange(kind, period, range, comparison);
  const earlier = useRead(
    {
      queryKey: keyOf(workspace.member, 'report', kind, 'earlier', earlierRange),
      queryFn: () => fetchReport(workspace, kind, earlierRange ?? range),
    },
    earlierRange !== null,
  );
  return { current, range, earlier, earlierRange };
}

export function useStatistics() {
  const { desk, member } = useWorkspace();
  return useRead({ queryKey: keyOf(member, 'statistics'), queryFn: () => desk.system.getStatistics(member.companyId) });
}
