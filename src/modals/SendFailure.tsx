import { useTranslation } from 'react-i18next';
import { FailureCallout } from '../components/FailureCallout';
import { Failure, isFailure } from '../types/errors';
import { ConfirmModal } from './ConfirmModal';

type Props = {
  sending: { error: unknown; isRunning: boolean; clearError(): void };
  /** A write from an earlier try, or an earlier run of the app, is still in doubt. */
  isUnconfirmed: boolean;
  onRetry(mayResend: boolean): void;
};

/** Why a form did not go through. Where what was sent never arrived, it asks before sending again. */
export function SendFailure({ sending, isUnconfirmed, onRetry }: Props) {
  const { t } = useTranslation();
  const error = sending.error ?? (isUnconfirmed ? new Failure('unconfirmed') : null);

  if (!error || sending.isRunning) return null;
  if (!isFailure(error, 'notArrived')) return <FailureCallout error={error} onRetry={() => onRetry(false)} />;
  return (
    <ConfirmModal
      title={t('drafts.resendTitle')}
      message={t('failures.notArrived')}
      confirmLabel={t('drafts.resend')}
      onConfirm={() => onRetry(true)}
      onClose={sending.clearError}
    />
  );
}
