import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, sizes, type Tone } from '../theme';
import { flow } from './flow';
import { Glyph } from './Glyph';

type Props = { icon: LucideIcon; tone?: Tone };

export function IconTile({ icon, tone = 'info' }: Props) {
  const { paint } = useLook();
  return (
    <View style={[styles.tile, flow.centred, paint[tone === 'neutral' ? 'faint' : tone]]}>
      <Glyph icon={icon} color={tone === 'info' ? 'accent' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: sizes.touch, height: sizes.touch, borderRadius: radius.tile } });
