import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { dateOf, dayOf } from '../../domain/days';
import { palettes } from '../../theme';
import type { DateInputProps } from '../../types/device';

/** Opens a dialog on Android. On iOS a calendar unfolds under the field, which may already be inside a sheet. */
export function DateInput({ label, valueText, value, today, language, isDark, onChange, children }: DateInputProps) {
  const [isUnfolded, setUnfolded] = useState(false);
  const picker = {
    mode: 'date',
    value: dateOf(value ?? today),
    // The calendar stays open, because iOS also reports each turn of its month and year wheels.
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  } as const;

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The calendar always marks one day, and reports no tap on it. So the field takes that day at once.
    if (!isUnfolded && value === null) onChange(today);
    setUnfolded(!isUnfolded);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        aria-expanded={Platform.OS === 'ios' ? isUnfolded : undefined}
        onPress={handlePress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {isUnfolded && (
        <DateTimePicker
          {...picker}
          display="inline"
          locale={`${language}@calendar=gregorian`}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={(isDark ? palettes.dark : palettes.light).accent}
          style={styles.calendar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});
