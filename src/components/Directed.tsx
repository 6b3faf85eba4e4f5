import { Platform, View, type ViewProps } from 'react-native';

type Props = ViewProps & { direction: 'ltr' | 'rtl'; lang?: string };

/** Sets the direction of everything inside, at once. */
export function Directed({ direction, lang, style, ...rest }: Props) {
  const directed = Platform.OS === 'web' ? { dir: direction, lang, style } : { style: [style, { direction }] };
  return <View {...rest} {...directed} />;
}
