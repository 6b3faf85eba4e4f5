import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, space } from '../theme';
import { flow } from './flow';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  nameOf(option: Value): string;
  onChange(value: NoInfer<Value>): void;
};

export function Segments<const Value>({ label, options, value, nameOf, onChange }: Props<Value>) {
  const { paint } = useLook();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, paint.surface]}>
      {options.map((option, index) => {
        const isChosen = option === value;
        return (
          <Tappable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option)}
            style={[styles.segment, flow.centred, isChosen && paint.tint]}
          >
            <Text bold={isChosen} color={isChosen ? 'accent' : 'secondary'} align="center">
              {nameOf(option)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radius.tile, borderWidth: 1 },
  segment: { flexGrow: 1, minWidth: 60, maxWidth: '100%', paddingHorizontal: space.sm, borderRadius: radius.control },
});
