import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** Text that a screen reader speaks as it appears. The role does that in a browser, and the call on a phone. */
export function Announced({ role = 'alert', children, ...rest }: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <Text role={role} {...rest}>
      {children}
    </Text>
  );
}
