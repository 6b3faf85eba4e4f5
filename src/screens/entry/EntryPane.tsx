import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { StatusPill } from '../../components/StatusPill';
import { useChart } from '../../hooks/accounts';
import { useNotify } from '../../hooks/app';
import { useDecide } from '../../hooks/entryWrites';
import { useEntriesOn, useEntry, useEntryRights } from '../../hooks/journal';
import { ListPage } from '../../templates/ListPage';
import { isFailure } from '../../types/errors';
import type { Entry } from '../../types/journal';
import { EntryActions } from './EntryActions';
import { EntryHistory } from './EntryHistory';
import { EntryNotices } from './EntryNotices';
import { EntrySummary } from './EntrySummary';
import { idOfTableRow, renderTableRow, tableRowsOf } from './LinesTable';
import { ReviewNotes } from './ReviewNotes';

type Props = { id: string; listed?: Entry; onDecided?(): void; onDeleted(): void; children?: ReactNode };

export function EntryPane({ id, listed, onDecided, onDeleted, children }: Props) {
  const { t } = useTranslation();
  const notify = useNotify();
  const read = useEntry(id);
  const entry = read.data;
  const summary = entry ?? (isFailure(read.error, 'gone', 'forbidden') ? undefined : listed);
  const rightsOn = useEntryRights();
  const isToDecide = summary !== undefined && rightsOn(summary).actions.includes('approve');
  // Asked for here, so that neither waits for the entry itself.
  const sameDay = useEntriesOn(isToDecide ? summary.date : undefined);
  useChart();

  const rows = useMemo(() => entry && tableRowsOf(entry.lines), [entry]);
  const [wasOvertaken, setOvertaken] = useState(false);

  const deciding = useDecide(({ outcome }, { entry: decided, decision: { action } }, isOnShow) => {
    setOvertaken(outcome === 'changed');
    if (outcome === 'done') notify((say) => say(`entry.done.${action}`, { number: decided.number ?? '' }));
    else if (!isOnShow) notify((say) => say('common.lastAction', { problem: say('failures.conflict') }));
    if (outcome !== 'done' || !isOnShow) return;
    if (action === 'delete') onDeleted();
    else if (action !== 'submit') onDecided?.();
  });

  return (
    <ListPage
      heading={{
        eyebrow: t(summary ? 'entry.eyebrow' : 'journal.title'),
        title: summary ? (summary.number ?? t('journal.noNumber')) : t('entry.eyebrow'),
        accessory: summary && <StatusPill status={summary.status} />,
      }}
      read={{ ...read, data: rows }}
      idOf={idOfTableRow}
      firstRows={4}
      renderRow={renderTableRow}
      above={
        <>
          {children}
          {entry && <EntryNotices entry={entry} />}
          {summary && <EntrySummary entry={summary} />}
          {entry && isToDecide && <ReviewNotes entry={entry} sameDay={sameDay.data} />}
        </>
      }
      below={entry && <EntryHistory events={entry.events} />}
      actions={
        entry && (
          <>
            {wasOvertaken && (
              <Callout tone="warning" message={t('entry.overtaken', { status: t(`journal.status.${entry.status}`) })} />
            )}
            <EntryActions entry={entry} deciding={deciding} />
          </>
        )
      }
    />
  );
}
