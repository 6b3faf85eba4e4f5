import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import type { Change } from '../domain/change';
import { space } from '../theme';
import { Amount } from './Amount';
import { Text } from './Text';

type Props = { change: Change; align?: 'start' | 'end' };

export const VERDICT_INKS = { good: 'success', bad: 'danger', neutral: 'muted' } as const;

/** Whether a change is good is said in a word as well as in colour. */
export function ChangeLine({ change: { amountMinor, fraction, verdict }, align = 'end' }: Props) {
  const { t, format } = useLook();
  const color = VERDICT_INKS[verdict];
  return (
    <View style={[styles.line, align === 'end' && styles.atEnd]}>
      <Text size="caption" bold color={color}>
        {format.percent(fraction, { withPlus: true })}
      </Text>
      <Amount minor={amountMinor} size="caption" bold={false} color={color} withPlus beside={56} />
      {verdict !== 'neutral' && (
        <Text size="caption" color={color}>
          {t(`common.${verdict}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, maxWidth: '100%' },
  atEnd: { justifyContent: 'flex-end' },
});
