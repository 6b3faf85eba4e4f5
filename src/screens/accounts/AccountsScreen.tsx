import ListTree from 'lucide-react-native/icons/list-tree';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { flow } from '../../components/flow';
import { FoldAllChip } from '../../components/FoldAllChip';
import { SearchField } from '../../components/SearchField';
import { accountTree, markAccountMatches } from '../../domain/chart';
import { hasChildren, visibleNodes, type TreeNode } from '../../domain/tree';
import { useAccountBalances } from '../../hooks/accounts';
import { useFolding } from '../../hooks/useFolding';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../templates/ListPage';
import type { Account } from '../../types/accounts';
import { AccountRow } from './AccountRow';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const chart = useAccountBalances();
  const [typed, setTyped] = useState('');
  const folding = useFolding();
  const { isOpen, toggle } = folding;

  const marks = useMemo(() => chart.data && markAccountMatches(chart.data, typed), [chart.data, typed]);
  const rows = useMemo(
    () => chart.data && visibleNodes(accountTree(chart.data), isOpen, marks),
    [chart.data, isOpen, marks],
  );

  const follow = useCallback((id: string) => navigation.navigate('Account', { id }), [navigation]);
  const renderRow = useCallback(
    (node: TreeNode<Account>) => (
      <AccountRow
        account={node.item}
        depth={node.depth}
        isOpen={hasChildren(node) ? isOpen(node.item.id) : undefined}
        onToggle={toggle}
        onFollow={follow}
      />
    ),
    [isOpen, toggle, follow],
  );

  function search(text: string): void {
    setTyped(text);
    // A match must not hide inside a folded group.
    if (!folding.isAllOpen) folding.setAll(true);
  }

  return (
    <ListPage
      heading={{ eyebrow: t('tabs.Reports'), title: t('accounts.title') }}
      read={{ ...chart, data: rows }}
      firstRows={10}
      renderRow={renderRow}
      empty={
        marks
          ? { icon: SearchX, title: t('accounts.noMatch'), hint: t('common.noMatchHint') }
          : { icon: ListTree, title: t('accounts.empty'), hint: t('accounts.emptyHint') }
      }
      above={
        <View style={flow.wrap}>
          <View style={styles.search}>
            <SearchField
              label={t('accounts.search')}
              placeholder={t('accounts.searchPlaceholder')}
              value={typed}
              onChange={search}
            />
          </View>
          <FoldAllChip folding={folding} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexShrink: 1, flexBasis: 170 } });
