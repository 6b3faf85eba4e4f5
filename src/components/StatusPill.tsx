import { useWording } from '../hooks/app';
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
  const { t } = useWording();
  return <Pill tone={TONES[status]} label={t(`journal.status.${status}`)} />;
}
