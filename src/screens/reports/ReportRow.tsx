import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const figure = <FigureText figure={line.now} bold={line.kind !== 'row' || isOpen !== undefined} />;
  const comparison = line.before && change && (
    <View style={styles.comparison}>
      <FigureText figure={line.before} isEarlier />
      <ChangeLine change={change} />
    </View>
  );

  if (line.kind !== 'row') {
    return (
      <View testID="report-total" accessible style={[flow.inset, line.kind === 'result' ? paint.tint : paint.page]}>
        <Fact isTotal label={name}>
          {figure}
        </Fact>
        {comparison}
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
      footnote={comparison}
    >
      {figure}
    </TreeRow>
  );
});

type FigureProps = { figure: Figure; bold?: boolean; isEarlier?: boolean };

const SIDES = ['debit', 'credit'] as const;

/** A trial balance names each side beside its amount, since two columns of long amounts do not fit a phone. */
function FigureText({ figure, bold = false, isEarlier = false }: FigureProps) {
  const { t } = useWording();
  const look = { bold, beside: TREE_INDENT_WIDTH, ...(isEarlier && ({ size: 'caption', color: 'muted' } as const)) };

  if ('debitMinor' in figure && (figure.debitMinor !== 0 || figure.creditMinor !== 0)) {
    return SIDES.filter((side) => figure[`${side}Minor`] !== 0).map((side) => (
      <LabelledAmount
        key={side}
        label={t(`reports.${isEarlier ? 'was' : 'sides'}.${side}`)}
        minor={figure[`${side}Minor`]}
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

const styles = StyleSheet.create({ comparison: { width: '100%', alignItems: 'flex-end' } });
