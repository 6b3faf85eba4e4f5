import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useLook } from '../context/LookContext';
import type { Tone } from '../theme';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { TwoLines } from './TwoLines';

type Props = { icon: LucideIcon; tone?: Tone; title: string; detail: string; ruled?: boolean; onPress(): void };

/** A row of a flush card that leads to another screen. */
export function LinkRow({ icon, tone, title, detail, ruled = false, onPress }: Props) {
  const { paint } = useLook();
  return (
    <Tappable onPress={onPress} style={[flow.looseRow, flow.inset, ruled && paint.ruled]}>
      <IconTile icon={icon} tone={tone} />
      <TwoLines title={title} detail={detail} style={flow.fill} />
      <Glyph icon={ChevronRight} color="muted" mirrors />
    </Tappable>
  );
}
