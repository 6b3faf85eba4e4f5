import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { PageMessage } from '../../components/PageMessage';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { findPostable } from '../../domain/chart';
import { useChart } from '../../hooks/accounts';
import { useWording } from '../../hooks/app';
import { useMemory } from '../../hooks/journal';
import { Sheet } from '../../modals/Sheet';
import { LONG_LIST } from '../../templates/ListPage';
import { MissingData } from '../../templates/ReadStates';
import { useVisibleFirst } from '../../templates/useVisibleFirst';
import { space } from '../../theme';
import type { Account } from '../../types/accounts';

type Props = { onPick(accountId: string): void; onClose(): void };
type Choice = Account | 'recent' | 'all';

const FIRST_ROWS = 10;
const byPosition = (_: Choice, index: number) => String(index);

export function AccountModal(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet fillsScreen title={t('entryForm.chooseAccount')} onClose={props.onClose}>
      <AccountChoices {...props} />
    </Sheet>
  );
}

// What is typed lives inside the sheet: state from outside reaches a portal a render late, and the cursor jumps.
function AccountChoices({ onPick, onClose }: Props) {
  const { t, format } = useWording();
  const { desk, company } = useWorkspace();
  const chart = useChart();
  const { recentAccountIds } = useMemory();
  const [typed, setTyped] = useState('');

  const choices = useMemo((): Choice[] => {
    const { recent, others } = findPostable(chart.data ?? [], typed, recentAccountIds);
    if (recent.length === 0) return others;
    return others.length === 0 ? ['recent', ...recent] : ['recent', ...recent, 'all', ...others];
  }, [chart.data, typed, recentAccountIds]);

  const visibleFirst = useVisibleFirst(choices, FIRST_ROWS);

  const renderItem = useCallback(
    ({ item }: { item: Choice }) => {
      if (typeof item === 'string')
        return (
          <Text role="heading" size="caption" bold color="muted" style={styles.group}>
            {t(`entryForm.accountGroups.${item}`)}
          </Text>
        );
      const pick = () => {
        onPick(item.id);
        onClose();
        void desk.memory.noteAccountUsed(company.id, item.id);
      };
      return (
        <ChoiceRow
          title={format.name(item)}
          detail={format.facts(item.code, t(`accounts.types.${item.type}`))}
          onPress={pick}
        />
      );
    },
    [t, format, desk, company.id, onPick, onClose],
  );

  const noMatch = (
    <PageMessage
      icon={SearchX}
      title={t('accounts.noMatch')}
      hint={t('common.noMatchHint')}
      offer={{ label: t('entryForm.reloadAccounts'), onPress: chart.retry }}
    />
  );
  return (
    <>
      <SearchField
        label={t('accounts.search')}
        placeholder={t('accounts.searchPlaceholder')}
        value={typed}
        onChange={setTyped}
        autoFocus
      />
      <FlatList
        {...LONG_LIST}
        {...visibleFirst}
        keyExtractor={byPosition}
        renderItem={renderItem}
        ListEmptyComponent={chart.data ? noMatch : <MissingData read={chart} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ group: { paddingHorizontal: space.ms, paddingVertical: space.sm } });
