import { useTranslation } from 'react-i18next';
import { Pill } from '../components/Pill';
import { Spinner } from '../components/Spinner';
import { useWaitingCount } from '../hooks/journal';
import type { Membership } from '../types/session';

/** Each company is asked by itself, so one that fails hides no other. */
export function WaitingCount({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const { data: count, error } = useWaitingCount(member);

  if (error) return <Pill tone="neutral" label={t('approvals.countUnknown')} />;
  if (count === undefined) return <Spinner />;
  return count > 0 ? (
    <Pill tone="warning" label={t('approvals.waiting', { count })} />
  ) : (
    <Pill tone="neutral" label={t('approvals.noneWaiting')} />
  );
}
