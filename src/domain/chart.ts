import type { Account } from '../types/accounts';
import { foldAll, matcherFor } from './search';
import { buildTree, markWithAncestors } from './tree';

type Accounts = readonly Account[];

/** A chart can hold tens of thousands of accounts, so each index of it is built once, when first needed. */
function oncePerChart<Index>(build: (accounts: Accounts) => Index): (accounts: Accounts) => Index {
  const built = new WeakMap<Accounts, Index>();
  return (accounts) => {
    const index = built.get(accounts) ?? build(accounts);
    built.set(accounts, index);
    return index;
  };
}

export const accountsById = oncePerChart((accounts) => new Map(accounts.map((account) => [account.id, account])));
export const accountTree = oncePerChart((accounts) => buildTree(accounts));

/** What each account is found by, in the tree's order. */
const accountSearchTexts = oncePerChart((accounts) =>
  foldAll(accountTree(accounts).map(({ item }) => `${item.code} ${item.name} ${item.nameAr ?? ''}`)),
);

/** Marks the matches and their ancestors in the tree. Undefined where nothing was typed. */
export function markAccountMatches(accounts: Accounts, typed: string): Uint8Array | undefined {
  const matches = matcherFor(typed);
  if (!matches) return undefined;
  const texts = accountSearchTexts(accounts);
  return markWithAncestors(accountTree(accounts), ({ index }) => matches(texts[index] ?? ''));
}

/** The postable accounts that match, the recently used ones apart. */
export function findPostable(
  accounts: Accounts,
  typed: string,
  recentIds: readonly string[],
): { recent: Account[]; others: Account[] } {
  const matches = matcherFor(typed);
  const texts = matches ? accountSearchTexts(accounts) : [];
  const isRecent = new Set(recentIds);
  const recent: Account[] = [];
  const others: Account[] = [];
  for (const { item, index } of accountTree(accounts)) {
    if (item.isPostable && (!matches || matches(texts[index] ?? '')))
      (isRecent.has(item.id) ? recent : others).push(item);
  }
  return { recent: recent.sort((a, b) => recentIds.indexOf(a.id) - recentIds.indexOf(b.id)), others };
}
