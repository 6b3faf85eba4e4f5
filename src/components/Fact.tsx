import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { flow } from './flow';
import { Text } from './Text';

type Props = {
  label: string;
  /** A line of a table, in a flush card. */
  ruled?: boolean;
  isTotal?: boolean;
  children: ReactNode;
};

/** A label, and its value at the end of the line. */
export function Fact({ label, ruled = false, isTotal = false, children }: Props) {
  const { paint } = useLook();
  return (
    <View style={[flow.spread, ruled && [flow.inset, paint.ruled, isTotal && paint.page]]}>
      <Text bold={isTotal} color={isTotal || ruled ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <View style={flow.trail}>{typeof children === 'string' ? <Text align="end">{children}</Text> : children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
