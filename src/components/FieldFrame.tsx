import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, sizes, space } from '../theme';
import { Announced } from './Announced';
import { flow } from './flow';
import { Text } from './Text';

export type FieldProps = {
  label?: string;
  error?: string;
  /** In a `flow.grid`, shares its row where there is room. */
  half?: boolean;
};

const HALF_WIDTH = 120;

/** A field's label above it, and its error right under it. */
export function FieldFrame({ label, error, half = false, children }: FieldProps & { children: ReactNode }) {
  const { fontScale } = useLook();
  return (
    <View style={[flow.tight, half ? [styles.half, { flexBasis: HALF_WIDTH * fontScale }] : styles.whole]}>
      {label ? <Text color="secondary">{label}</Text> : null}
      {children}
      {error ? (
        <Announced size="caption" color="danger">
          {error}
        </Announced>
      ) : null}
    </View>
  );
}

export function useFieldBox(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const { paint, colors } = useLook();
  const borderColor = hasError ? colors.tones.danger.text : colors.accent;
  return [
    styles.box,
    paint.input,
    (hasError || isFocused) && { borderColor },
    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { flexGrow: 1, flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.input,
    paddingHorizontal: space.ms,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
