import { useCallback, useMemo, useReducer, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FailureCallout } from '../../components/FailureCallout';
import { flow } from '../../components/flow';
import { FoldAllChip } from '../../components/FoldAllChip';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Comparison, PeriodChoice } from '../../domain/periods';
import { markNonZero, reportTree, type ReportLine, type TypeOfAccount } from '../../domain/reportLines';
import { isAsOfReport, ledgerPeriodOf, rangeOfReport } from '../../domain/reportPeriods';
import { hasChildren, visibleNodes, type TreeNode } from '../../domain/tree';
import { useAccountLookup } from '../../hooks/accounts';
import { useWording } from '../../hooks/app';
import { useShowDataTime } from '../../hooks/reads';
import { useReport } from '../../hooks/reports';
import { useFolding } from '../../hooks/useFolding';
import { describeRange } from '../../i18n/reportWords';
import { PeriodField } from '../../modals/PeriodField';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../templates/ListPage';
import { BottomLine } from './BottomLine';
import { CompareChip } from './CompareChip';
import { ExportButton } from './ExportButton';
import { ReportRow } from './ReportRow';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const wording = useWording();
  const { t } = wording;
  const { kind } = route.params;
  const isAsOf = isAsOfReport(kind);
  const { company } = useWorkspace();
  const [period, setPeriod] = useState<PeriodChoice>(route.params.period ?? (isAsOf ? 'thisMonth' : 'thisYear'));
  const [comparison, setComparison] = useState<Comparison>('none');
  const [hidesZeros, toggleZeros] = useReducer((hides: boolean) => !hides, false);
  const folding = useFolding();
  const { isOpen, toggle } = folding;

  const { current, range, earlier, earlierRange } = useReport(kind, period, comparison);
  const report = current.data;
  useShowDataTime(earlier);
  const accounts = useAccountLookup(kind === 'trial-balance' && earlierRange !== null).data;
  const typeOf = useCallback<TypeOfAccount>((id) => accounts?.get(id)?.type, [accounts]);

  const covered = useMemo(() => report && rangeOfReport(report), [report]);
  const tree = useMemo(() => report && reportTree(report, earlier.data), [report, earlier.data]);
  const marks = useMemo(() => (tree && hidesZeros ? markNonZero(tree) : undefined), [tree, hidesZeros]);
  const rows = useMemo(() => tree && visibleNodes(tree, isOpen, marks), [tree, isOpen, marks]);

  const follow = useCallback(
    (id: string) =>
      navigation.navigate('Account', {
        id,
        period: ledgerPeriodOf(kind, period, range.to, company.fiscalYearStartMonth),
      }),
    [navigation, kind, period, range.to, company],
  );
  const renderRow = useCallback(
    (node: TreeNode<ReportLine>) => (
      <ReportRow
        node={node}
        isOpen={hasChildren(node) ? isOpen(node.item.id) : undefined}
        typeOf={typeOf}
        onToggle={toggle}
        onFollow={follow}
      />
    ),
    [isOpen, typeOf, toggle, follow],
  );

  return (
    <ListPage
      heading={{
        eyebrow: t('tabs.Reports'),
        title: t(`reports.names.${kind}`),
        accessory: report && tree && (
          <ExportButton
            report={report}
            earlier={earlier.data}
            tree={tree}
            marks={marks}
            typeOf={typeOf}
            fetchedAt={current.fetchedAt}
          />
        ),
      }}
      read={{ ...current, data: rows }}
      renderRow={renderRow}
      firstRows={6}
      above={
        <>
          <PeriodField value={period} isAsOf={isAsOf} range={covered ?? range} onChange={setPeriod} />
          <View style={flow.wrap}>
            {period !== 'allTime' && (
              <CompareChip kind={kind} period={period} range={range} value={comparison} onChange={setComparison} />
            )}
            <Chip label={t('reports.hideZeros')} isSelected={hidesZeros} onPress={toggleZeros} />
            <FoldAllChip folding={folding} />
          </View>
          {earlierRange && (
            <Text color="secondary">
              {t('reports.comparedWith', { range: describeRange(earlierRange, isAsOf, wording) })}
            </Text>
          )}
          {report && earlier.error && !earlier.data && (
            <FailureCallout title={t('reports.comparisonFailed')} error={earlier.error} onRetry={earlier.retry} />
          )}
          {report && <BottomLine report={report} />}
        </>
      }
    />
  );
}
