import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { useLook } from '../context/LookContext';
import { fontFamilies, radius, sizes, typeSizes } from '../theme';
import { MAX_LABEL_SCALE } from './ActionButton';
import { useSingleTap } from './useSingleTap';

type Props = { label: string; onPress(): void; isSelected?: boolean; minWidth?: number };

export const Chip = memo(function Chip({ label, onPress, isSelected = false, minWidth = sizes.input }: Props) {
  const { t, paint, ink, direction } = useLook();
  const singleTap = useSingleTap(onPress);
  return (
    <PaperChip
      mode="outlined"
      compact
      selected={isSelected}
      showSelectedCheck={false}
      // Paper tells only a phone's screen reader that a chip is selected.
      accessibilityLabel={isSelected && Platform.OS === 'web' ? t('common.selected', { label }) : label}
      onPress={singleTap}
      style={[styles.chip, isSelected ? paint.tint : paint.surface]}
      textStyle={[
        styles.label,
        { writingDirection: direction, minWidth: minWidth - AROUND_LABEL },
        isSelected ? [styles.selected, ink.accent] : ink.secondary,
      ]}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {label}
    </PaperChip>
  );
});

const LINE = 22;
/** Paper's margins and border. */
const AROUND_LABEL = 18;

const styles = StyleSheet.create({
  chip: { borderRadius: radius.round, maxWidth: '100%' },
  label: {
    fontFamily: fontFamilies.regular,
    fontWeight: 'normal',
    fontSize: typeSizes.small,
    lineHeight: LINE,
    letterSpacing: 0,
    marginVertical: (sizes.touch - LINE) / 2,
    flexShrink: 1,
    textAlign: 'center',
  },
  selected: { fontFamily: fontFamilies.bold },
});
