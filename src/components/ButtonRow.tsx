import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from './flow';

/** Buttons share the width, and wrap where their labels need more. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={flow.wrap}>
      {Children.map(children, (child) => isValidElement(child) && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: 88, maxWidth: '100%' } });
