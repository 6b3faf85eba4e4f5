import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { DayField } from '../../components/DayField';
import { FieldFrame } from '../../components/FieldFrame';
import { FormTextField } from '../../components/FormTextField';
import { OfflineHint } from '../../components/OfflineHint';
import { Segments } from '../../components/Segments';
import { Toggle } from '../../components/Toggle';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isTooLong } from '../../domain/text';
import { useIsOnline, useNotify, useToday, useWording } from '../../hooks/app';
import { useLeaveBalances, useLeaveDraft } from '../../hooks/selfService';
import { useAction } from '../../hooks/useAction';
import { ignore } from '../../lib/tasks';
import { DiscardButton } from '../../modals/DiscardButton';
import { SendFailure } from '../../modals/SendFailure';
import type { ScreenProps } from '../../navigation/routes';
import type { Phrase } from '../../stores/notices';
import { FormPage } from '../../templates/FormPage';
import { Loaded } from '../../templates/ReadStates';
import type { LeaveInput } from '../../types/selfService';
import { LeaveCount, LeaveWarnings } from './LeavePreview';

export function LeaveFormScreen({ navigation }: ScreenProps<'LeaveForm'>) {
  const { t, format } = useWording();
  const {
    desk: { leaveOutbox },
    member,
    company,
  } = useWorkspace();
  const notify = useNotify();
  const isOnline = useIsOnline();
  const today = useToday();
  const balances = useLeaveBalances();
  const { draft, isUnsaved } = useLeaveDraft();
  const isUnconfirmed = Boolean(draft?.attempt);
  const isFinished = useRef(false);

  const { control, setValue, subscribe } = useForm<LeaveInput>({
    defaultValues: draft?.form ?? {
      leaveTypeId: balances.data?.[0]?.leaveTypeId ?? '',
      startDate: today,
      endDate: today,
      halfDay: false,
      reason: '',
    },
  });
  const typed = useWatch({ control }) as LeaveInput;
  const input = { ...typed, endDate: typed.halfDay ? typed.startDate : typed.endDate };
  const balance = balances.data?.find(({ leaveTypeId }) => leaveTypeId === input.leaveTypeId);
  const endsTooSoon = input.endDate < input.startDate;

  const keep = useEffectEvent((values: LeaveInput) => {
    if (!isFinished.current) leaveOutbox.keep(company.id, { ...values }).catch(ignore);
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }), [subscribe]);

  function finish(phrase: Phrase): void {
    isFinished.current = true;
    notify(phrase);
    if (navigation.isFocused()) navigation.goBack();
  }

  const sending = useAction(async (mayResend: boolean) => {
    if (isFinished.current) return;
    const { isEarlier } = await leaveOutbox.send(member, input, mayResend);
    finish((say) => say(isEarlier ? 'leave.earlierArrived' : 'leave.sent'));
  });

  // A form that was opened again while its request was on its way has nothing left to send once that arrives.
  const [wasOpenedInDoubt] = useState(isUnconfirmed);
  const wasDelivered = wasOpenedInDoubt && !draft && !sending.isRunning;
  useEffect(() => {
    if (wasDelivered && !isFinished.current) navigation.goBack();
  }, [wasDelivered, navigation]);

  function discard(): void {
    leaveOutbox.discard(company.id).catch(ignore);
    finish((say) => say('drafts.discarded'));
  }

  function pickStart(day: string): void {
    setValue('startDate', day);
    // The end follows the start until the user has picked one, and is never left behind it.
    if (typed.endDate === typed.startDate || typed.endDate < day) setValue('endDate', day);
  }

  return (
    <FormPage
      heading={{
        eyebrow: t('leave.title'),
        title: t('leave.request'),
        accessory: draft && <DiscardButton isUnconfirmed={isUnconfirmed} onDiscard={discard} />,
      }}
      isSending={sending.isRunning}
      actions={
        <>
          {isUnsaved && !sending.error && <Callout tone="danger" message={t('failures.storage')} />}
          <SendFailure sending={sending} isUnconfirmed={isUnconfirmed} onRetry={sending.run} />
          {balance && !endsTooSoon && <LeaveCount input={input} balance={balance} />}
          <OfflineHint />
          <ActionButton
            label={t('leave.send')}
            disabled={!isOnline || !balance || endsTooSoon || isTooLong(input.reason)}
            isBusy={sending.isRunning}
            onPress={() => sending.run(false)}
          />
        </>
      }
    >
      <Loaded read={balances}>
        {(types) => (
          <FieldFrame label={t('leave.type')}>
            <Segments
              label={t('leave.type')}
              options={types}
              value={balance}
              nameOf={({ leaveType }) => format.name(leaveType)}
              onChange={({ leaveTypeId }) => setValue('leaveTypeId', leaveTypeId)}
            />
          </FieldFrame>
        )}
      </Loaded>
      <Toggle label={t('leave.halfDay')} value={input.halfDay} onChange={(halfDay) => setValue('halfDay', halfDay)} />
      <DayField
        label={t(input.halfDay ? 'periods.date' : 'leave.start')}
        value={input.startDate}
        onChange={pickStart}
      />
      {!input.halfDay && (
        <DayField
          label={t('leave.end')}
          value={input.endDate}
          error={endsTooSoon ? t('periods.endsBeforeStart') : undefined}
          onChange={(day) => setValue('endDate', day)}
        />
      )}
      {balance && !endsTooSoon && !sending.isRunning && <LeaveWarnings input={input} balance={balance} />}
      <FormTextField
        control={control}
        name="reason"
        label={t('entry.reason')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormPage>
  );
}
