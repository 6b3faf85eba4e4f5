import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PeriodChoice } from '../domain/periods';
import type { Account } from '../types/accounts';
import type { Entry, EntryStatus } from '../types/journal';
import type { ReportKind } from '../types/reports';
import type { EntryDraft } from '../types/stored';

export type TabRoutes = {
  Dashboard: undefined;
  /** `opened` is the entry beside the list, on a tablet. */
  Journal: { status?: EntryStatus; opened?: Entry } | undefined;
  Reports: undefined;
  Statistics: undefined;
  Me: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `listed` shows while the rest loads. `queue` is what the approver is going through. */
  Entry: { id: string; listed?: Entry; queue?: Entry[] };
  EntryForm: { draft: EntryDraft };
  Approvals: undefined;
  Report: { kind: ReportKind; period?: PeriodChoice };
  Accounts: undefined;
  Account: { id: string; period?: PeriodChoice };
  Ledger: { account: Pick<Account, 'id' | 'code' | 'name' | 'nameAr'>; period: PeriodChoice };
  Payslips: undefined;
  Payslip: { id: string };
  Leave: undefined;
  LeaveForm: undefined;
  Loans: undefined;
  Loan: { id: string };
  Settings: undefined;
};

export type Navigation = NativeStackNavigationProp<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;
