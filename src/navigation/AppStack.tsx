import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { flow } from '../components/flow';
import { useWorkspace } from '../context/WorkspaceContext';
import { useCan } from '../hooks/app';
import { AppBar } from '../layout/AppBar';
import { ScreenFrame } from '../layout/ScreenFrame';
import { AccountScreen } from '../screens/accounts/AccountScreen';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { LedgerScreen } from '../screens/accounts/LedgerScreen';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { EntryScreen } from '../screens/entry/EntryScreen';
import { EntryFormScreen } from '../screens/entryForm/EntryFormScreen';
import { LeaveFormScreen } from '../screens/leave/LeaveFormScreen';
import { LeaveScreen } from '../screens/leave/LeaveScreen';
import { LoanScreen } from '../screens/loans/LoanScreen';
import { LoansScreen } from '../screens/loans/LoansScreen';
import { PayslipScreen } from '../screens/payslips/PayslipScreen';
import { PayslipsScreen } from '../screens/payslips/PayslipsScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

type LayoutProps = { state: NavigationState; navigation: NavigationHelpers<ParamListBase>; children: ReactNode };

const underAppBar = ({ state, navigation, children }: LayoutProps) => (
  <>
    <AppBar
      onBack={state.index > 0 ? () => navigation.canGoBack() && navigation.goBack() : undefined}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
    <View role="main" style={flow.fill}>
      {children}
    </View>
  </>
);

const inFrame = ({ children }: { children: ReactNode }) => <ScreenFrame>{children}</ScreenFrame>;
const unframed = ({ children }: { children: ReactNode }) => <>{children}</>;

export function AppStack() {
  const { member } = useWorkspace();
  const readsBooks = useCan('readBooks');
  const decides = useCan('decideEntries');

  return (
    <Stack.Navigator layout={underAppBar} screenLayout={inFrame} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} layout={unframed} />
      {decides && <Stack.Screen name="Approvals" getComponent={() => ApprovalsScreen} />}
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />

      {/* These show one company's records, so a change of company closes them. */}
      <Stack.Group navigationKey={member.companyId}>
        {readsBooks && (
          <>
            <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
            <Stack.Screen name="EntryForm" getComponent={() => EntryFormScreen} />
            <Stack.Screen name="Report" getComponent={() => ReportScreen} />
            <Stack.Screen name="Accounts" getComponent={() => AccountsScreen} />
            <Stack.Screen name="Account" getComponent={() => AccountScreen} />
            <Stack.Screen name="Ledger" getComponent={() => LedgerScreen} />
          </>
        )}
        <Stack.Screen name="Payslips" getComponent={() => PayslipsScreen} />
        <Stack.Screen name="Payslip" getComponent={() => PayslipScreen} />
        <Stack.Screen name="Leave" getComponent={() => LeaveScreen} />
        <Stack.Screen name="LeaveForm" getComponent={() => LeaveFormScreen} />
        <Stack.Screen name="Loans" getComponent={() => LoansScreen} />
        <Stack.Screen name="Loan" getComponent={() => LoanScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
