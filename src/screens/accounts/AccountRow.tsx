import { memo } from 'react';
import { Amount } from '../../components/Amount';
import { TREE_INDENT_WIDTH, TreeRow } from '../../components/TreeRow';
import { useLook } from '../../context/LookContext';
import type { Account } from '../../types/accounts';

type Props = {
  account: Account;
  depth: number;
  isOpen: boolean | undefined;
  onToggle(id: string): void;
  onFollow(id: string): void;
};

export const AccountRow = memo(function AccountRow({ account, depth, isOpen, onToggle, onFollow }: Props) {
  const { format } = useLook();
  return (
    <TreeRow
      name={format.name(account)}
      code={account.code}
      depth={depth}
      isOpen={isOpen}
      onToggle={() => onToggle(account.id)}
      onFollow={() => onFollow(account.id)}
    >
      <Amount minor={account.balanceMinor} bold={isOpen !== undefined} beside={TREE_INDENT_WIDTH} />
    </TreeRow>
  );
});
