import { useWorkspace, type Workspace } from '../context/WorkspaceContext';
import { keyOf } from '../stores/figures';
import { Failure } from '../types/errors';
import type { Read } from '../types/read';
import type { LeaveRequest } from '../types/selfService';
import { useStoreWhileShown } from './app';
import { useRead, type Source } from './reads';

export function usePayslips() {
  const { desk, member } = useWorkspace();
  return useRead({ queryKey: keyOf(member, 'payslips'), queryFn: () => desk.system.listPayslips(member.companyId) });
}

export function useLoans() {
  const { desk, member } = useWorkspace();
  return useRead({ queryKey: keyOf(member, 'loans'), queryFn: () => desk.system.listLoans(member.companyId) });
}

/** These lists hold whole records, so one record needs no request of its own, and opens offline with its list. */
function pickFrom<Item extends { id: string }>(list: Read<Item[]>, id: string): Read<Item> {
  const data = list.data?.find((item) => item.id === id);
  return { ...list, data, error: list.error ?? (list.data && !data ? new Failure('gone') : null) };
}

export const usePayslip = (id: string) => pickFrom(usePayslips(), id);
export const useLoan = (id: string) => pickFrom(useLoans(), id);

export function useLeaveBalances() {
  const { desk, member } = useWorkspace();
  return useRead({
    queryKey: keyOf(member, 'leave', 'balances'),
    queryFn: () => desk.system.listLeaveBalances(member.companyId),
  });
}

const leaveRequestsSource = ({ desk, member }: Workspace): Source<LeaveRequest[]> => ({
  queryKey: keyOf(member, 'leave', 'requests'),
  queryFn: () => desk.system.listLeaveRequests(member.companyId),
});

export const useLeaveRequests = () => useRead(leaveRequestsSource(useWorkspace()));

export const prefetchLeaveRequests = (workspace: Workspace) =>
  workspace.desk.figures.client.prefetchQuery(leaveRequestsSource(workspace));

export function useLeaveDraft() {
  const { desk, company } = useWorkspace();
  const { items, unsavedIds } = useStoreWhileShown(desk.leaveDrafts);
  const draft = items.find(({ companyId }) => companyId === company.id);
  return { draft, isUnsaved: draft !== undefined && unsavedIds.includes(draft.id) };
}
