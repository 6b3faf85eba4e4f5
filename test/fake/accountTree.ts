import { addTo } from './balances';
import type { StoredAccount } from './world';

/** Parents come before their children. A missing parent makes a root, and so does the link that closes a cycle. */
export function arrangeAsTree(accounts: readonly StoredAccount[]): StoredAccount[] {
  const waiting = new Map(accounts.map((account) => [account.id, account]));
  const placed = new Map<string, StoredAccount>();

  for (const { id } of accounts) {
    const lineage: StoredAccount[] = [];
    for (let next = waiting.get(id); next; next = waiting.get(next.parentId ?? '')) {
      waiting.delete(next.id);
      lineage.push(next);
    }
    for (const account of lineage.reverse()) {
      placed.set(account.id, placed.has(account.parentId ?? '') ? account : { ...account, parentId: null });
    }
  }
  return [...placed.values()];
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
  const keptIds = new Set<string | null>();
  for (const account of [...tree].reverse()) {
    if (keptIds.has(account.id) || isWanted(account)) keptIds.add(account.id).add(account.parentId);
  }
  return tree.filter(({ id }) => keptIds.has(id));
}
