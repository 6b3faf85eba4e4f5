import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { EntryRow } from '../../components/EntryRow';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { cleanTyped } from '../../domain/digits';
import { searchEntries } from '../../domain/entries';
import type { PeriodChoice } from '../../domain/periods';
import { useWording } from '../../hooks/app';
import { useEntries, useLocalDrafts } from '../../hooks/journal';
import { useSettled } from '../../hooks/useSettled';
import { idOfEntry } from '../../services/allEntries';
import { ListPage } from '../../templates/ListPage';
import type { Entry, EntryStatus } from '../../types/journal';
import { JournalFilters } from './JournalFilters';
import { LocalDrafts } from './LocalDrafts';
import { NewEntryButton } from './NewEntryButton';

type Props = {
  status: EntryStatus | undefined;
  onStatus(status: EntryStatus | undefined): void;
  openId: string | undefined;
  onOpen(entry: Entry): void;
};

export function JournalList({ status, onStatus, openId, onOpen }: Props) {
  const { t } = useWording();
  const serverSearches = useWorkspace().desk.hasFeature('entry-search');
  const [period, setPeriod] = useState<PeriodChoice>('allTime');
  const [typed, setTyped] = useState('');
  const search = useSettled(cleanTyped(typed));
  const localSearch = serverSearches ? '' : search;

  const entries = useEntries({ status, period, q: (serverSearches && search) || undefined });
  const drafts = useLocalDrafts();
  const showsLocalDrafts = drafts.length > 0 && !search && (!status || status === 'draft');

  const data = useMemo(() => {
    if (!showsLocalDrafts) return entries.data && searchEntries(entries.data, localSearch);
    // A draft that is listed as on this phone must not look like a second entry below.
    return entries.data?.filter(
      (entry) => entry.status !== 'draft' || !drafts.some(({ remote }) => remote?.id === entry.id),
    );
  }, [entries.data, localSearch, showsLocalDrafts, drafts]);
  const renderRow = useCallback(
    (entry: Entry) => <EntryRow entry={entry} isOpen={entry.id === openId} onPress={onOpen} />,
    [openId, onOpen],
  );

  const empty = search
    ? { icon: SearchX, title: t('journal.noMatch'), hint: t('common.noMatchHint') }
    : { icon: BookOpen, title: t('journal.empty'), hint: t('journal.emptyHint') };

  return (
    <ListPage
      heading={{ eyebrow: t('journal.eyebrow'), title: t('journal.title') }}
      read={{ ...entries, data }}
      paging={entries.paging}
      pagesOnRequest={localSearch !== ''}
      idOf={idOfEntry}
      renderRow={renderRow}
      empty={showsLocalDrafts ? undefined : empty}
      floating={<NewEntryButton />}
      above={
        <>
          <JournalFilters
            status={status}
            onStatus={onStatus}
            period={period}
            onPeriod={setPeriod}
            typed={typed}
            onTyped={setTyped}
          />
          {localSearch !== '' && entries.data && (
            <Text size="caption" color="muted">
              {t('journal.searchesLoadedOnly', { loaded: entries.data.length })}
            </Text>
          )}
          {showsLocalDrafts && <LocalDrafts />}
        </>
      }
    />
  );
}
