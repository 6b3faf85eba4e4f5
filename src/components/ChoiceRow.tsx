import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, space } from '../theme';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { TwoLines } from './TwoLines';

type Props = {
  title: string;
  detail?: string;
  isChosen?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
};

/** One of a sheet's choices. Pressing it acts at once. */
export function ChoiceRow({ title, detail, isChosen = false, leading, trailing, onPress }: Props) {
  const { paint } = useLook();
  return (
    <Tappable
      aria-current={isChosen}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={[flow.looseRow, styles.row, isChosen && paint.tint]}
    >
      {leading}
      <View style={[flow.fill, flow.spread]}>
        <TwoLines title={title} detail={detail} />
        {trailing}
      </View>
      {isChosen && <Glyph icon={Check} color="accent" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.ms, paddingVertical: space.sm, borderRadius: radius.tile },
});
