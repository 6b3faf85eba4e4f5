import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Fact } from '../../components/Fact';
import { flow } from '../../components/flow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { TwoLines } from '../../components/TwoLines';
import { useLook } from '../../context/LookContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { totalsOf, type Totals } from '../../domain/entryForm';
import { absMinor } from '../../domain/money';
import { useNamedAccount } from '../../hooks/accounts';
import { useWording } from '../../hooks/app';
import { NO_FIGURE } from '../../i18n/format';
import type { Navigation } from '../../navigation/routes';
import { space } from '../../theme';
import type { Line } from '../../types/journal';

type TableRow = { id: string } & (
  { shape: 'head' } | { shape: 'line'; line: Line } | { shape: 'totals'; totals: Totals }
);

export function tableRowsOf(lines: Line[]): TableRow[] {
  const rows = lines.map((line, index): TableRow => ({ id: String(index), shape: 'line', line }));
  return [{ id: 'head', shape: 'head' }, ...rows, { id: 'totals', shape: 'totals', totals: totalsOf(lines) }];
}

export const idOfTableRow = ({ id }: TableRow): string => id;

export function renderTableRow(row: TableRow): ReactNode {
  if (row.shape === 'head') return <Head />;
  return row.shape === 'line' ? <LineRow line={row.line} /> : <TotalsRow totals={row.totals} />;
}

function Columns({ debit, credit }: { debit: ReactNode; credit: ReactNode }) {
  return (
    <View style={styles.columns}>
      <View style={styles.debit}>{debit}</View>
      <View style={styles.credit}>{credit}</View>
    </View>
  );
}

function Head() {
  const { t, paint } = useLook();
  const title = (label: string) => (
    <Text size="caption" bold color="secondary">
      {label}
    </Text>
  );
  return (
    <View style={[flow.spread, flow.inset, paint.faint]}>
      {title(t('entry.account'))}
      <Columns debit={title(t('entry.debit'))} credit={title(t('entry.credit'))} />
    </View>
  );
}

function LineRow({ line: { accountId, description, debitMinor, creditMinor } }: { line: Line }) {
  const { t, format } = useWording();
  const { company } = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const { account, title: name } = useNamedAccount(accountId);

  const cell = (minor: number) =>
    minor === 0 ? <Text color="muted">{NO_FIGURE}</Text> : <Amount minor={minor} bold={false} beside={COLUMN_WIDTH} />;
  const spoken = (side: string, minor: number) => minor !== 0 && `${side} ${format.amount(minor, company)}`;

  return (
    <Tappable
      aria-label={format.facts(
        name,
        account?.code,
        description,
        spoken(t('entry.debit'), debitMinor),
        spoken(t('entry.credit'), creditMinor),
      )}
      testID="entry-line"
      onPress={() => navigation.push('Account', { id: accountId })}
      style={[flow.spread, flow.inset]}
    >
      <TwoLines title={name} detail={format.facts(account?.code, description)} style={styles.account} />
      <Columns debit={cell(debitMinor)} credit={cell(creditMinor)} />
    </Tappable>
  );
}

function TotalsRow({ totals: { debitMinor, creditMinor } }: { totals: Totals }) {
  const { t } = useWording();
  return (
    <View style={[flow.inset, flow.tight]}>
      <Fact isTotal label={t('entry.totalDebit')}>
        <Amount minor={debitMinor} />
      </Fact>
      <Fact isTotal label={t('entry.totalCredit')}>
        <Amount minor={creditMinor} />
      </Fact>
      {debitMinor !== creditMinor && (
        <Fact isTotal label={t('entry.difference')}>
          <Amount minor={absMinor(debitMinor - creditMinor)} color="danger" />
        </Fact>
      )}
    </View>
  );
}

const COLUMN_WIDTH = 112;

const styles = StyleSheet.create({
  account: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  columns: { flexDirection: 'row', marginStart: 'auto', gap: space.xs },
  debit: { alignItems: 'flex-end', justifyContent: 'center' },
  credit: { alignItems: 'flex-end', justifyContent: 'center', minWidth: COLUMN_WIDTH },
});
