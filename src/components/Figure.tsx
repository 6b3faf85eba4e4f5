import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Minor } from '../domain/money';
import { sizes, space, type Tone } from '../theme';
import { Amount } from './Amount';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = { icon: LucideIcon; tone?: Tone; label: string; minor?: Minor; leadsOn?: boolean; children?: ReactNode };

const TILE_WIDTH = sizes.touch + space.ms;

/** The inside of a figure card: a tinted tile, a small label and a large value. */
export function Figure({ icon, tone, label, minor, leadsOn = false, children }: Props) {
  return (
    <View style={flow.looseRow}>
      <IconTile icon={icon} tone={tone} />
      <View style={flow.fill}>
        <View style={flow.row}>
          <Text color="muted" style={flow.fill}>
            {label}
          </Text>
          {leadsOn && <Glyph icon={ChevronRight} color="muted" size={sizes.smallIcon} mirrors />}
        </View>
        {minor !== undefined && <Amount minor={minor} size="large" align="start" beside={TILE_WIDTH} />}
        {children}
      </View>
    </View>
  );
}
