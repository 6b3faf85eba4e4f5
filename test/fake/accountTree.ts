import { buildTree, markWithAncestors } from '../../src/domain/tree';
import { addTo } from './balances';
import type { StoredAccount } from './world';

/** Parents come before their children. A missing parent makes a root, and so does the link that closes a cycle. */
export function arrangeAsTree(accounts: readonly StoredAccount[]): StoredAccount[] {
  return buildTree(accounts).map(({ item, parent }) => (parent ? item : { ...item, parentId: null }));
}

/** Gives each account of an arranged tree its own amount plus its descendants'. `null` stands for the whole tree. */
export function rollUp(tree: readonly StoredAccount[], ownAmountOf: (account: StoredAccount) => number) {
  const totals = new Map<string, number>();
  for (const account of [...tree].reverse()) {
    addTo(totals, account.id, ownAmountOf(account));
    addTo(totals, account.parentId ?? '', totals.get(account.id) ?? 0);
  }
  return (id: string | null): number => totals.get(id ?? '') ?? 0;
}

/** The accounts of an arranged tree that are wanted, with the groups above them. */
export function withAncestors(tree: readonly StoredAccount[], isWanted: (account: StoredAccount) => boolean) {
  const marks = markWithAncestors(buildTree(tree), ({ item }) => isWanted(item));
  return tree.filter((_, index) => marks[index]);
}
