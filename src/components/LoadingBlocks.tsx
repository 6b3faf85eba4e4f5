import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, space } from '../theme';
import { flow } from './flow';

export function LoadingLine({ width }: { width: `${number}%` }) {
  return <View style={[styles.line, useLook().paint.faint, { width }]} />;
}

/** The outline of content that is on its way. */
export const LoadingBlocks = memo(function LoadingBlocks() {
  const { t, paint } = useLook();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={flow.stack}>
      {(['70%', '55%', '80%'] as const).map((width) => (
        <View key={width} style={[styles.block, paint.surface]}>
          <LoadingLine width="35%" />
          <LoadingLine width={width} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { padding: space.lg, gap: space.sm, borderRadius: radius.card, borderWidth: 1 },
  line: { height: 13, marginVertical: 3, borderRadius: radius.sm },
});
