import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { FORECAST_DASHES, TrendChart } from '../../charts/TrendChart';
import { Amount } from '../../components/Amount';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Directed } from '../../components/Directed';
import { flow } from '../../components/flow';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useLook } from '../../context/LookContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { revenueTrend, type TrendPoint } from '../../domain/forecast';
import { useWording } from '../../hooks/app';
import type { MonthlyRevenue } from '../../types/statistics';
import type { Day } from '../../types/wire';

export const TrendCard = memo(function TrendCard({ revenue, asOf }: { revenue: MonthlyRevenue[]; asOf: Day }) {
  const { t, format } = useWording();
  const { company } = useWorkspace();
  const points = revenueTrend(revenue, asOf);
  const [wanted, choose] = useState(revenue.length - 1);
  const chosen = Math.max(0, Math.min(wanted, points.length - 1));
  const point = points[chosen];
  const kinds = [...new Set(points.map(({ kind }) => kind))];
  const nameOf = ({ month, kind }: TrendPoint) => t(`statistics.months.${kind}`, { month: format.month(month) });
  const summary = [
    t('statistics.trend'),
    ...points.map((each) => `${nameOf(each)}: ${format.amount(each.amountMinor, company)}`),
  ].join('. ');

  return (
    <Card title={t('statistics.trend')}>
      {point && (
        <>
          <View style={flow.spread}>
            <View testID="trend-reading" accessible aria-live="polite" style={flow.shrink}>
              <Text color="muted">{nameOf(point)}</Text>
              <Amount minor={point.amountMinor} size="large" align="start" />
            </View>
            <View style={flow.trail}>
              <Directed direction="ltr" style={flow.row}>
                <IconButton
                  icon={ChevronLeft}
                  repeats
                  label={t('statistics.earlierMonth')}
                  disabled={chosen === 0}
                  onPress={() => choose(chosen - 1)}
                />
                <IconButton
                  icon={ChevronRight}
                  repeats
                  label={t('statistics.laterMonth')}
                  disabled={chosen === points.length - 1}
                  onPress={() => choose(chosen + 1)}
                />
              </Directed>
            </View>
          </View>
          <TrendChart
            points={points}
            decimals={company.currencyDecimals}
            summary={summary}
            chosen={chosen}
            onChoose={choose}
          />
          <View style={[flow.spread, flow.centred]}>
            {kinds.map((kind) => (
              <Key key={kind} kind={kind} />
            ))}
          </View>
        </>
      )}
      {!kinds.includes('forecast') && (
        <Callout tone="neutral" title={t('statistics.notEnoughHistory')} message={t('statistics.forecastNeeds')} />
      )}
    </Card>
  );
});

function Key({ kind }: Pick<TrendPoint, 'kind'>) {
  const { t } = useWording();
  const { colors } = useLook();
  return (
    <View style={flow.row}>
      <Svg width={kind === 'running' ? 10 : 16} height={10}>
        {kind === 'running' ? (
          <Circle cx={5} cy={5} r={3} fill="none" stroke={colors.tones.warning.solid} strokeWidth={2} />
        ) : (
          <Line
            x2={16}
            y1={5}
            y2={5}
            stroke={colors.accent}
            strokeWidth={2}
            strokeDasharray={kind === 'forecast' ? FORECAST_DASHES : undefined}
          />
        )}
      </Svg>
      <Text size="caption" color="muted">
        {t(`statistics.keys.${kind}`)}
      </Text>
    </View>
  );
}
