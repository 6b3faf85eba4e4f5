import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useMemo, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { FailureCallout } from '../../components/FailureCallout';
import { OfflineHint } from '../../components/OfflineHint';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { compareDays } from '../../domain/days';
import { useIsOnline, useNotify, useWording } from '../../hooks/app';
import { together } from '../../hooks/reads';
import { useLeaveBalances, useLeaveDraft, useLeaveRequests } from '../../hooks/selfService';
import { useAction } from '../../hooks/useAction';
import { ConfirmModal } from '../../modals/ConfirmModal';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../templates/ListPage';
import type { LeaveRequest } from '../../types/selfService';
import { BalanceCards } from './BalanceCards';
import { HolidaysCard } from './HolidaysCard';
import { RequestRow } from './RequestRow';

export function LeaveScreen({ navigation }: ScreenProps<'Leave'>) {
  const { t, format } = useWording();
  const { desk, member } = useWorkspace();
  const notify = useNotify();
  const isOnline = useIsOnline();
  const balances = useLeaveBalances();
  const requests = together(useLeaveRequests(), balances);
  const latestFirst = useMemo(
    () => requests.data && [...requests.data].sort((a, b) => compareDays(b.startDate, a.startDate)),
    [requests.data],
  );
  const { draft } = useLeaveDraft();
  const [asked, setAsked] = useState<LeaveRequest>();
  const openForm = () => navigation.navigate('LeaveForm');

  const withdrawal = useAction(async (id: string) => {
    setAsked(undefined);
    const request = await desk.leaveOutbox.withdraw(member, id);
    if (!request) notify((say) => say('failures.gone'));
    else if (request.status === 'withdrawn') notify((say) => say('leave.withdrawn'));
    else notify((say) => say('leave.decidedFirst', { status: say(`leave.status.${request.status}`) }));
  });
  const { input: withdrawnId } = withdrawal;

  return (
    <>
      <ListPage
        heading={{ eyebrow: t('me.eyebrow'), title: t('leave.title') }}
        read={{ ...requests, data: latestFirst }}
        idOf={({ id }) => id}
        firstRows={2}
        renderRow={(request) => (
          <RequestRow
            request={request}
            type={balances.data?.find(({ leaveTypeId }) => leaveTypeId === request.leaveTypeId)?.leaveType}
            disabled={!isOnline || withdrawal.isRunning}
            onWithdraw={() => setAsked(request)}
          />
        )}
        empty={{ icon: TreePalm, title: t('leave.empty'), hint: t('leave.emptyHint') }}
        above={
          <>
            {draft?.attempt && (
              <Callout
                tone="warning"
                message={t('leave.unconfirmed')}
                offer={{ label: t('leave.openRequest'), onPress: openForm }}
              />
            )}
            {requests.data && balances.data && (
              <>
                <BalanceCards balances={balances.data} />
                <Text role="heading" size="body" bold>
                  {t('leave.requests')}
                </Text>
              </>
            )}
          </>
        }
        below={<HolidaysCard />}
        actions={
          <>
            {withdrawal.error && withdrawnId ? (
              <FailureCallout error={withdrawal.error} onRetry={() => withdrawal.run(withdrawnId)} />
            ) : (
              <OfflineHint />
            )}
            <ActionButton
              icon={Plus}
              label={t('leave.request')}
              disabled={!isOnline || !balances.data?.length}
              onPress={openForm}
            />
          </>
        }
      />
      {asked && (
        <ConfirmModal
          title={t('leave.withdrawQuestion')}
          message={t('leave.withdrawConsequence', {
            range: format.range({ from: asked.startDate, to: asked.endDate }),
          })}
          confirmLabel={t('leave.withdraw')}
          isDestructive
          onConfirm={() => withdrawal.run(asked.id)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
