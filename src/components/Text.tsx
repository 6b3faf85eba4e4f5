import { Platform, StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useLook, type Ink } from '../context/LookContext';
import { fontFamilies, LINE_HEIGHT, typeSizes, type TypeSize } from '../theme';

type Props = TextProps & { size?: TypeSize; bold?: boolean; color?: Ink; align?: 'start' | 'center' | 'end' };

export function Text({ size = 'small', bold = false, color = 'text', align = 'start', style, ...rest }: Props) {
  const { ink } = useLook();
  return (
    <NativeText
      style={[sizeStyles[size], bold ? styles.bold : styles.regular, styles[align], ink[color], style]}
      {...rest}
    />
  );
}

// On a phone these two follow the layout's direction, whatever their names say. A browser has words for that.
const [START, END] = (Platform.OS === 'web' ? ['start', 'end'] : ['left', 'right']) as TextStyle['textAlign'][];

const sizeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeSizes).map(([name, fontSize]) => [
      name,
      { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) },
    ]),
  ),
);

const styles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  bold: { fontFamily: fontFamilies.bold },
  start: { textAlign: START },
  center: { textAlign: 'center' },
  end: { textAlign: END },
});
