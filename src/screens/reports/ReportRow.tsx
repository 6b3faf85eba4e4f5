import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { ChangeLine } from '../../components/ChangeLine';
import { Fact } from '../../components/Fact';
import { flow } from '../../components/flow';
import { LabelledAmount } from '../../components/LabelledAmount';
import { Text } from '../../components/Text';
import { TREE_INDENT_WIDTH, TreeRow } from '../../components/TreeRow';
import { useLook } from '../../context/LookContext';
import { changeOfLine, type Figure, type ReportLine, type TypeOfAccount } from '../../domain/reportLines';
import type { TreeNode } from '../../domain/tree';
import { useWording } from '../../hooks/app';
import { nameOfLine } from '../../i18n/reportWords';

type Props = {
  node: TreeNode<ReportLine>;
  isOpen: boolean | undefined;
  typeOf: TypeOfAccount;
  onToggle(id: string): void;
  onFollow(accountId: string): void;
};

export const ReportRow = memo(function ReportRow({
  node: { item: line, depth },
  isOpen,
  typeOf,
  onToggle,
  onFollow,
}: Props) {
  const { paint } = useLook();
  const name = nameOfLine(line, useWording());
  if (line.kind === 'heading')
    return (
      <Text role="heading" size="body" bold style={flow.inset}>
        {name}
      </Text>
    );

  const change = changeOfLine(line, typeOf);
  const figures = (
    <>
      <FigureText figure={line.now} bold={line.kind !== 'row' || isOpen !== undefined} />
      {line.before && <FigureText figure={line.before} isEarlier />}
      {change && <ChangeLine change={change} />}
    </>
  );

  if (line.kind !== 'row') {
    return (
      <View testID="report-total" accessible style={[flow.inset, line.kind === 'result' ? paint.tint : paint.page]}>
        <Fact isTotal label={name}>
          {figures}
        </Fact>
      </View>
    );
  }
  const { code, accountId } = line.row;
  return (
    <TreeRow
      name={name}
      code={code}
      depth={depth}
      isOpen={isOpen}
      onToggle={() => onToggle(line.id)}
      onFollow={accountId ? () => onFollow(accountId) : undefined}
    >
      {figures}
    </TreeRow>
  );
});

/** A trial balance names each side beside its amount, since two columns of long amounts do not fit a phone. */
function FigureText({
  figure,
  bold = false,
  isEarlier = false,
}: {
  figure: Figure;
  bold?: boolean;
  isEarlier?: boolean;
}) {
  const { t } = useTranslation();
  const sides =
    'amountMinor' in figure
      ? []
      : (
          [
            ['debit', figure.debitMinor],
            ['credit', figure.creditMinor],
          ] as const
        ).filter(([, minor]) => minor !== 0);
  const look = { bold, beside: TREE_INDENT_WIDTH, ...(isEarlier && ({ size: 'caption', color: 'muted' } as const)) };

  if (sides.length > 0) {
    return sides.map(([side, minor]) => (
      <LabelledAmount
        key={side}
        label={t(isEarlier ? `reports.was.${side}` : `entry.${side}`)}
        minor={minor}
        {...look}
      />
    ));
  }
  const minor = 'amountMinor' in figure ? figure.amountMinor : 0;
  return isEarlier ? (
    <LabelledAmount label={t('reports.was.amount')} minor={minor} {...look} />
  ) : (
    <Amount minor={minor} {...look} />
  );
}
