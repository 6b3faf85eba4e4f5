import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useLook } from '../context/LookContext';
import { fontFamilies, sizes, space, typeSizes } from '../theme';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';
import { Glyph } from './Glyph';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    icon?: LucideIcon;
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
  };

/** Unlike a text's, an input's alignment is physical. */
const START_SIDE = { ltr: 'left', rtl: 'right' } as const;

/** Makes the keyboard's Next key move to another field, and keeps the keyboard up. */
export function movesOnTo(focusNext: () => void): TextInputProps {
  // Not `submitBehavior`, which a browser does not know.
  return { returnKeyType: 'next', blurOnSubmit: false, onSubmitEditing: focusNext };
}

export function TextField({ label, error, half, icon, accessory, ...input }: TextFieldProps) {
  const { colors, ink, direction, isDark } = useLook();
  const [isFocused, setFocused] = useState(false);
  const box = useFieldBox(Boolean(error), isFocused);

  return (
    <FieldFrame label={label} error={error} half={half}>
      <View style={[box, Boolean(accessory) && styles.withAccessory]}>
        {icon && <Glyph icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, ink.text, { textAlign: START_SIDE[direction] }, input.multiline && styles.multiline]}
          {...input}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  withAccessory: { paddingEnd: 0 },
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typeSizes.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, maxHeight: 160, paddingVertical: space.sm, verticalAlign: 'top' },
});
