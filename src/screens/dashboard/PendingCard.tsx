import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Card, CardNote } from '../../components/Card';
import { EntryRow } from '../../components/EntryRow';
import type { Entry } from '../../types/journal';

type Props = { entries: Entry[]; onOpen(entry: Entry): void; onSeeAll(): void };

const SHOWN = 5;

export const PendingCard = memo(function PendingCard({ entries, onOpen, onSeeAll }: Props) {
  const { t } = useTranslation();
  return (
    <Card
      flush
      title={t('dashboard.pending')}
      accessory={<ActionButton kind="link" label={t('common.seeAll')} onPress={onSeeAll} />}
    >
      {entries.slice(0, SHOWN).map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={onOpen} ruled />
      ))}
      {entries.length === 0 && <CardNote>{t('dashboard.nothingPending')}</CardNote>}
    </Card>
  );
});
