import { SafeAreaView, type SafeAreaViewProps } from 'react-native-safe-area-context';
import { useIsTyping } from '../hooks/useIsTyping';

export function AboveHomeBar(props: Omit<SafeAreaViewProps, 'edges'>) {
  return <SafeAreaView edges={useIsTyping() ? ['left', 'right'] : ['bottom', 'left', 'right']} {...props} />;
}
