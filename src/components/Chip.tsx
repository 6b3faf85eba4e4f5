import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { useLook } from '../context/LookContext';
import { fontFamilies, radius, sizes, typeSizes } from '../theme';
import { MAX_LABEL_SCALE } from './ActionButton';

type Props = { label: string; onPress(): void; isSelected?: boolean; style?: ViewStyle };

export function Chip({ label, onPress, isSelected = false, style }: Props) {
  const { t, paint, ink, direction } = useLook();
  return (
    <PaperChip
      mode="outlined"
      compact
      selected={isSelected}
      showSelectedCheck={false}
      // Paper tells only a phone's screen reader that a chip is selected.
      accessibilityLabel={isSelected && Platform.OS === 'web' ? t('common.selected', { label }) : label}
      onPress={() => onPress()}
      style={[styles.chip, isSelected ? paint.tint : paint.surface, style]}
      textStyle={[
        styles.label,
        { writingDirection: direction },
        isSelected ? [styles.selected, ink.accent] : ink.secondary,
      ]}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {label}
    </PaperChip>
  );
}

const LINE = 22;

const styles = StyleSheet.create({
  chip: { borderRadius: radius.round, maxWidth: '100%' },
  label: {
    fontFamily: fontFamilies.regular,
    fontWeight: 'normal',
    fontSize: typeSizes.small,
    lineHeight: LINE,
    letterSpacing: 0,
    marginVertical: (sizes.touch - LINE) / 2,
    minWidth: 28,
    flexGrow: 1,
    flexShrink: 1,
    textAlign: 'center',
  },
  selected: { fontFamily: fontFamilies.bold },
});
