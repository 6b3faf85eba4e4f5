import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius } from '../theme';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  disabled?: boolean;
  mirrors?: boolean;
  repeats?: boolean;
};

export function IconButton({ icon, label, mirrors, ...press }: Props) {
  return (
    <Tappable aria-label={label} {...press} style={[flow.centred, styles.round]}>
      <Glyph icon={icon} mirrors={mirrors} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.round } });
