import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { flow } from '../../components/flow';
import { Glyph } from '../../components/Glyph';
import { Text } from '../../components/Text';
import { useLook } from '../../context/LookContext';
import { isolateFigure } from '../../domain/digits';
import { BANDS, MAX_POINTS, pointsFor, ratioDecimals } from '../../domain/score';
import { useWording } from '../../hooks/app';
import { NO_FIGURE, type Format } from '../../i18n/format';
import { Sheet } from '../../modals/Sheet';
import { radius, sizes, space } from '../../theme';
import type { RatioName } from '../../types/statistics';

type Props = { name: RatioName; value: number | null; onClose(): void };

export function formatRatio(name: RatioName, value: number | null, format: Format): string {
  if (value === null) return NO_FIGURE;
  const decimals = ratioDecimals(name, value);
  return name === 'netMargin'
    ? format.percent(value, { maxDecimals: decimals - 2 })
    : isolateFigure(format.number(value, decimals));
}

export function describePoints(points: number | null, t: TFunction): string {
  return points === null ? t('statistics.notScored') : t('statistics.points', { points, top: MAX_POINTS });
}

export function RatioModal({ name, value, onClose }: Props) {
  const { t, format } = useWording();
  const { paint } = useLook();
  const earned = pointsFor(name, value);
  const bands = [
    ...BANDS[name].map(({ points, test, limit }) => ({
      points,
      label: t(`statistics.bands.${test}`, { limit: formatRatio(name, limit, format) }),
    })),
    { points: 0, label: t(`statistics.lowestBands.${name}`) },
  ];

  return (
    <Sheet title={t(`statistics.ratios.${name}`)} onClose={onClose}>
      <View style={flow.spread}>
        <Text size="hero" bold style={flow.lead}>
          {formatRatio(name, value, format)}
        </Text>
        <Text bold color="accent">
          {describePoints(earned, t)}
        </Text>
      </View>
      <Text bold>{t(`statistics.formulas.${name}`)}</Text>
      <Text color="secondary">{t(`statistics.meanings.${name}`)}</Text>
      {value === null && <Text color="muted">{t('statistics.nothingToDivideBy')}</Text>}
      <View>
        <View style={[flow.row, styles.band]}>
          <Text size="caption" color="muted" style={flow.fill}>
            {t('statistics.band')}
          </Text>
          <Text size="caption" color="muted">
            {t('statistics.pointsColumn')}
          </Text>
        </View>
        {bands.map(({ points, label }) => (
          <View key={points} accessible style={[flow.row, styles.band, points === earned && paint.tint]}>
            <Text bold={points === earned} style={flow.fill}>
              {label}
            </Text>
            {points === earned && <Glyph icon={Check} color="accent" size={sizes.smallIcon} />}
            <Text bold={points === earned}>{format.number(points)}</Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.ms, paddingVertical: 6, borderRadius: radius.control },
});
