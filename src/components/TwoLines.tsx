import { View, type StyleProp, type ViewStyle } from 'react-native';
import { flow } from './flow';
import { Text } from './Text';

type Props = { title: string; detail?: string | null; titleLines?: number; style?: StyleProp<ViewStyle> };

/** The start of a row: what it is, and a quieter line under that. */
export function TwoLines({ title, detail, titleLines, style = flow.lead }: Props) {
  return (
    <View style={style}>
      <Text bold numberOfLines={titleLines}>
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
