import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../theme';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { TwoLines } from './TwoLines';

type Props = FieldProps & {
  name: string;
  icon?: LucideIcon;
  value: string;
  detail?: string;
  isEmpty?: boolean;
  onPress(): void;
};

/** Looks like a field, and opens a sheet to choose from. */
export function PickerField({ name, icon, value, detail, isEmpty = false, onPress, ...frame }: Props) {
  const box = useFieldBox(Boolean(frame.error));
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={name}
        accessibilityValue={{ text: `${value} ${detail ?? ''}` }}
        onPress={onPress}
        style={box}
      >
        {icon && <Glyph icon={icon} color="muted" />}
        <TwoLines
          title={value}
          detail={detail}
          color={isEmpty ? 'muted' : 'text'}
          bold={!isEmpty}
          style={styles.value}
        />
        <Glyph icon={ChevronDown} color="muted" size={sizes.smallIcon} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space.xs } });
