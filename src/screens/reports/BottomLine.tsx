import { memo } from 'react';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Callout, TONE_ICONS } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { flow } from '../../components/flow';
import { Glyph } from '../../components/Glyph';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { tieOutGap } from '../../domain/reportChecks';
import { useWording } from '../../hooks/app';
import { describeTieOut } from '../../i18n/reportWords';
import { sizes } from '../../theme';
import type { Report } from '../../types/reports';

function headlineOf(report: Report) {
  switch (report.kind) {
    case 'trial-balance':
      return ['entry.totalDebit', report.totalDebitMinor] as const;
    case 'income-statement':
      return ['reports.results.netIncome', report.netIncomeMinor] as const;
    case 'balance-sheet':
      return ['reports.totals.assets', report.assets.totalMinor] as const;
    case 'cash-flow':
      return ['reports.results.netChange', report.netChangeMinor] as const;
  }
}

/** The report's main figure and whether it ties out, before a long table has to be scrolled. */
export const BottomLine = memo(function BottomLine({ report }: { report: Report }) {
  const wording = useWording();
  const tieOut = describeTieOut(report, useWorkspace().company, wording);
  const [label, minor] = headlineOf(report);
  return (
    <Card>
      <View testID="bottom-line" style={flow.tight}>
        <Fact isTotal label={wording.t(label)}>
          <Amount minor={minor} size="heading" />
        </Fact>
        {tieOutGap(report) > 0 ? (
          <Callout tone="danger" message={tieOut} />
        ) : (
          <View style={flow.row}>
            <Glyph icon={TONE_ICONS.success} color="success" size={sizes.smallIcon} />
            <Text size="caption" color="success" style={flow.fill}>
              {tieOut}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
});
