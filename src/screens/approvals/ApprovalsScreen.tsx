import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { EntryRow } from '../../components/EntryRow';
import { flow } from '../../components/flow';
import { OfflineHint } from '../../components/OfflineHint';
import { Text } from '../../components/Text';
import { toggled } from '../../domain/sets';
import { useIsOnline } from '../../hooks/app';
import { usePrefetchForReview, useWaitingEntries } from '../../hooks/journal';
import type { ScreenProps } from '../../navigation/routes';
import { idOfEntry } from '../../services/allEntries';
import { ListPage } from '../../templates/ListPage';
import type { Entry } from '../../types/journal';
import { BatchModal } from './BatchModal';
import { OtherCompanies } from './OtherCompanies';

export function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const waiting = useWaitingEntries();
  const queue = waiting.data;
  /** Null unless the user is choosing several. */
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
  const [batch, setBatch] = useState<Entry[]>();
  const chosen = queue?.filter(({ id }) => chosenIds?.has(id)) ?? [];
  const isAllChosen = chosen.length === queue?.length;
  usePrefetchForReview(batch ? undefined : queue?.[0]);

  const onPress = useCallback(
    (listed: Entry) =>
      chosenIds
        ? setChosenIds(toggled(chosenIds, listed.id))
        : navigation.navigate('Entry', { id: listed.id, listed, queue }),
    [navigation, queue, chosenIds],
  );
  const renderRow = useCallback(
    (entry: Entry) => <EntryRow entry={entry} isChecked={chosenIds?.has(entry.id)} onPress={onPress} />,
    [chosenIds, onPress],
  );

  return (
    <>
      <ListPage
        heading={{ eyebrow: t('approvals.eyebrow'), title: t('approvals.title') }}
        read={waiting}
        idOf={idOfEntry}
        renderRow={renderRow}
        empty={{ icon: CircleCheck, title: t('approvals.empty'), hint: t('approvals.emptyHint') }}
        above={
          queue &&
          queue.length > 0 && (
            <View style={flow.spread}>
              <Text color="muted" style={flow.lead}>
                {t('approvals.oldestFirst', { entries: t('journal.entries', { count: queue.length }) })}
              </Text>
              <ActionButton
                kind="link"
                label={t(chosenIds ? 'common.cancel' : 'approvals.select')}
                onPress={() => setChosenIds(chosenIds ? null : new Set())}
              />
            </View>
          )
        }
        below={<OtherCompanies />}
        actions={
          chosenIds && (
            <>
              <OfflineHint />
              <ButtonRow>
                <ActionButton
                  kind="secondary"
                  label={t(isAllChosen ? 'approvals.selectNone' : 'approvals.selectAll')}
                  onPress={() => setChosenIds(new Set(isAllChosen ? [] : queue?.map(idOfEntry)))}
                />
                <ActionButton
                  label={t('approvals.approveChosen', { chosen: chosen.length })}
                  disabled={!isOnline || chosen.length === 0}
                  onPress={() => setBatch(chosen)}
                />
              </ButtonRow>
            </>
          )
        }
      />
      {batch && <BatchModal entries={batch} onStart={() => setChosenIds(null)} onClose={() => setBatch(undefined)} />}
    </>
  );
}
