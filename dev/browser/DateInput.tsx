import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { palettes, radius } from '../../src/theme';
import type { DateInputProps } from '../../src/types/device';

/** The browser's own date input, invisible, over the field's face. */
export function DateInput({ label, value, isDark, onChange, children }: DateInputProps) {
  const [isFocused, setFocused] = useState(false);
  // Kept here, or React would put the last whole day back after each key.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const colorScheme = isDark ? 'dark' : 'light';

  function handleChange(input: HTMLInputElement) {
    const isWholeDay = input.value !== '' && input.validity.valid;
    setHalfTyped(isWholeDay ? null : input.value);
    if (isWholeDay) onChange(input.value);
  }

  function handleBlur() {
    setFocused(false);
    setHalfTyped(null);
  }

  return (
    <View style={isFocused && { borderRadius: radius.control, boxShadow: `0 0 0 2px ${palettes[colorScheme].accent}` }}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        // While its year is being typed, 2027 arrives as 0002, 0020 and 0202.
        min="1000-01-01"
        max="9999-12-31"
        value={halfTyped ?? value ?? ''}
        onChange={(event) => handleChange(event.currentTarget)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={handleBlur}
        style={{ ...OVERLAY, colorScheme }}
      />
    </View>
  );
}

const OVERLAY: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
