import { PRESET_OF_DASHBOARD, rangeOf } from '../../src/domain/periods';
import type { FiguresApi } from '../../src/services/companySystem';
import { totalsIn } from './balances';
import { openBooks, type Caller } from './caller';
import { toEntry } from './entryViews';
import type { Handlers } from './exchange';
import { newestFirst } from './paging';
import { balanceSheet, cashFlow, incomeStatement, trialBalance } from './reports';
import { statistics } from './statistics';

const PENDING_SHOWN = 5;
const ACTIVITY_SHOWN = 10;

export function figureHandlers(caller: Caller): Handlers<FiguresApi> {
  const { today, language } = caller;
  const open = (companyId: string) => openBooks(caller, companyId);

  return {
    getDashboard(companyId, period) {
      const books = open(companyId);
      const range = rangeOf(PRESET_OF_DASHBOARD[period], today, books.company.fiscalYearStartMonth);
      const { revenue, expenses } = totalsIn(books, range);
      const pending = books.entries.filter(({ status }) => status === 'pending').sort(newestFirst);
      const latest = books.activity.slice(-ACTIVITY_SHOWN).reverse();
      return {
        revenueMinor: revenue,
        expensesMinor: expenses,
        netIncomeMinor: revenue - expenses,
        pendingEntries: pending.slice(0, PENDING_SHOWN).map((entry) => toEntry(caller, entry)),
        pendingCount: pending.length,
        recentActivity: latest.map((activity) => ({ ...activity, summary: activity.summary[language] })),
      };
    },
    getTrialBalance: (companyId, asOf) => trialBalance(open(companyId), asOf),
    getBalanceSheet: (companyId, asOf) => balanceSheet(open(companyId), asOf),
    getIncomeStatement: (companyId, range) => incomeStatement(open(companyId), range),
    getCashFlow: (companyId, range) => cashFlow(open(companyId), range),
    getStatistics: (companyId) => statistics(open(companyId), today, language),
  };
}
