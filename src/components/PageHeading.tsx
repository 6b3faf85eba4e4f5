import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { flow } from './flow';
import { Text } from './Text';

export type Heading = { eyebrow: string; title: string; accessory?: ReactNode };

export const PageHeading = memo(function PageHeading({ eyebrow, title, accessory }: Heading) {
  return (
    <View style={flow.spread}>
      <View style={flow.shrink}>
        <Text bold color="accent">
          {eyebrow}
        </Text>
        <Text role="heading" size="title" bold maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
      {accessory ? <View style={flow.trail}>{accessory}</View> : null}
    </View>
  );
});
