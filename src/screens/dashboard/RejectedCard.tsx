import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EntryRow } from '../../components/EntryRow';
import { FailureCallout } from '../../components/FailureCallout';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useBeginDraft } from '../../hooks/entryWrites';
import { useEntriesToCorrect, useEntryRights, useFetchEntry } from '../../hooks/journal';
import { useAction } from '../../hooks/useAction';
import type { Navigation } from '../../navigation/routes';
import { space } from '../../theme';
import type { Entry } from '../../types/journal';

const SHOWN_AT_A_TIME = 3;

export const RejectedCard = memo(function RejectedCard() {
  const { t } = useTranslation();
  const entries = useEntriesToCorrect();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  if (entries.length === 0) return null;

  const more = entries.length > shown && (
    <ActionButton kind="link" label={t('common.loadMore')} onPress={() => setShown(shown + SHOWN_AT_A_TIME)} />
  );
  return (
    <Card flush title={t('dashboard.toCorrect')}>
      {entries.slice(0, shown).map((entry) => (
        <RejectedEntry key={entry.id} entry={entry} />
      ))}
      {more}
    </Card>
  );
});

function RejectedEntry({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { desk, company } = useWorkspace();
  const fetchEntry = useFetchEntry();
  const rightsOn = useEntryRights();
  const begin = useBeginDraft();
  const open = () => navigation.navigate('Entry', { id: entry.id, listed: entry });

  const correct = useAction(async () => {
    const detail = await fetchEntry(entry.id);
    if (rightsOn(detail).actions.includes('edit')) navigation.navigate('EntryForm', { draft: begin.edit(detail) });
    else open();
  });

  return (
    <>
      <EntryRow entry={entry} onPress={open} ruled />
      <View style={styles.body}>
        {entry.rejectReason ? (
          <View>
            <Text size="caption" color="muted">
              {t('entry.rejectReason')}
            </Text>
            <Text color="danger">{entry.rejectReason}</Text>
          </View>
        ) : null}
        {correct.error ? <FailureCallout error={correct.error} onRetry={correct.run} /> : null}
        <ButtonRow>
          <ActionButton
            kind="secondary"
            label={t('dashboard.dismiss')}
            onPress={() => void desk.memory.dismissRejection(company.id, entry)}
          />
          <ActionButton label={t('dashboard.correct')} isBusy={correct.isRunning} onPress={correct.run} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm } });
