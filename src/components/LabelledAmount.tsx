import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from './Amount';
import { Text } from './Text';

export function LabelledAmount({ label, ...amount }: ComponentProps<typeof Amount> & { label: string }) {
  return (
    <View style={styles.line}>
      <Text size="caption" color="muted">
        {label}
      </Text>
      <Amount {...amount} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    maxWidth: '100%',
  },
});
