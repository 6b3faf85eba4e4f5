import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Ink } from '../context/LookContext';
import { flow } from './flow';
import { Text } from './Text';

type Props = {
  title: string;
  detail?: string | null;
  titleLines?: number;
  bold?: boolean;
  color?: Ink;
  style?: StyleProp<ViewStyle>;
};

/** The start of a row: what it is, and a quieter line under that. */
export function TwoLines({ title, detail, titleLines, bold = true, color, style = flow.lead }: Props) {
  return (
    <View style={style}>
      <Text bold={bold} color={color} numberOfLines={titleLines}>
        {title}
      </Text>
      {detail ? (
        <Text size="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
