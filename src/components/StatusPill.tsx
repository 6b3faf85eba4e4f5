import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme';
import type { EntryStatus } from '../types/journal';
import { Pill } from './Pill';

const TONES: Record<EntryStatus, Tone> = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'info',
  posted: 'success',
  rejected: 'danger',
};

export function StatusPill({ status }: { status: EntryStatus }) {
  const { t } = useTranslation();
  return <Pill tone={TONES[status]} label={t(`journal.status.${status}`)} />;
}
