import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { Directed } from '../components/Directed';
import { Text } from '../components/Text';
import { useLook } from '../context/LookContext';
import type { TrendPoint } from '../domain/forecast';
import { space } from '../theme';
import { roundTicks, unitOfTicks } from './axis';

type Props = { points: TrendPoint[]; decimals: number; summary: string; chosen: number; onChoose(index: number): void };

const AXIS_WIDTH = 36;
const PLOT = { top: 34, height: 160, inset: 8, end: 20 };
const LABEL = { width: 56, height: 19 };
export const FORECAST_DASHES = '5 5';

// Time runs to the right in both languages. Labels are not SVG text, which phones draw without joining Arabic letters.
export function TrendChart({ points, decimals, summary, chosen, onChoose }: Props) {
  const { t, colors, format } = useLook();
  const [width, setWidth] = useState(0);

  const values = points.map(({ amountMinor }) => Number(amountMinor) / 10 ** decimals);
  const ticks = roundTicks(values);
  const unit = unitOfTicks(ticks);
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const first = AXIS_WIDTH + PLOT.inset;
  const stride = Math.max(1, width - first - PLOT.end) / Math.max(1, points.length - 1);
  const yOf = (value: number) => PLOT.top + (PLOT.height * (high - value)) / (high - low);
  const placed = points.map((point, index) => ({ ...point, x: first + index * stride, y: yOf(values[index] ?? 0) }));

  const through = (kept: typeof placed) => kept.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join(' ');
  const complete = placed.filter(({ kind }) => kind === 'complete');
  const forecast = placed.filter(({ kind }) => kind === 'forecast');
  const labelEvery = Math.ceil(LABEL.width / stride);
  const mark = placed[chosen];

  function choose({ nativeEvent }: GestureResponderEvent): void {
    onChoose(Math.min(points.length - 1, Math.max(0, Math.round((nativeEvent.locationX - first) / stride))));
  }

  return (
    <Directed
      direction="ltr"
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={choose}
      onResponderMove={choose}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={PLOT.top + PLOT.height + space.sm}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={AXIS_WIDTH}
                x2={width}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={tick === 0 ? colors.border : colors.faint}
              />
            ))}
            {complete.length > 1 && (
              <Path d={`${through(complete)} V${yOf(0)} H${first} Z`} fill={colors.accent} fillOpacity={0.08} />
            )}
            {mark && (
              <Line x1={mark.x} x2={mark.x} y1={PLOT.top} y2={PLOT.top + PLOT.height} stroke={colors.inputBorder} />
            )}
            <Path d={through(complete)} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
            {forecast.length > 0 && (
              <Path
                d={through([...complete.slice(-1), ...forecast])}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeDasharray={FORECAST_DASHES}
              />
            )}
            {placed.map(({ month, kind, x, y }, index) => (
              <Circle
                key={month}
                cx={x}
                cy={y}
                r={index === chosen ? 5 : 2.5}
                fill={kind === 'complete' ? colors.accent : colors.surface}
                stroke={kind === 'running' ? colors.tones.warning.solid : colors.accent}
                strokeWidth={2}
              />
            ))}
          </Svg>
          {unit.name && (
            <View style={styles.unit}>
              <Text size="caption" color="muted" allowFontScaling={false}>
                {t(`statistics.units.${unit.name}`)}
              </Text>
            </View>
          )}
          {ticks.map((tick) => (
            <View key={tick} style={[styles.tick, { top: yOf(tick) - LABEL.height / 2 }]}>
              <Text size="caption" color="muted" allowFontScaling={false}>
                {format.number(tick / unit.size)}
              </Text>
            </View>
          ))}
          {placed
            .filter((_, index) => index % labelEvery === 0)
            .map(({ month, x }) => (
              <View key={month} style={[styles.month, { start: x - LABEL.width / 2 }]}>
                <Text
                  size="caption"
                  color="muted"
                  align="center"
                  allowFontScaling={false}
                >{`${format.monthName(month)}\n${format.year(month)}`}</Text>
              </View>
            ))}
        </>
      )}
    </Directed>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT.top + PLOT.height + space.sm + 2 * LABEL.height, pointerEvents: 'box-only' },
  unit: { position: 'absolute', top: 0, start: 0 },
  tick: { position: 'absolute', start: 0, width: AXIS_WIDTH - space.xs, alignItems: 'flex-end' },
  month: { position: 'absolute', bottom: 0, width: LABEL.width },
});
