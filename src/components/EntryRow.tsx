import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { View } from 'react-native';
import { useLook } from '../context/LookContext';
import type { Entry } from '../types/journal';
import { Amount } from './Amount';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { StatusPill } from './StatusPill';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  entry: Entry;
  onPress(entry: Entry): void;
  ruled?: boolean;
  isOpen?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
};

export const EntryRow = memo(function EntryRow({ entry, onPress, ruled = false, isOpen = false, isChecked }: Props) {
  const { t, paint, format } = useLook();
  const isCheckbox = isChecked !== undefined;

  return (
    <Tappable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      testID="entry-row"
      onPress={() => onPress(entry)}
      style={[flow.looseRow, flow.inset, (isOpen || isChecked) && paint.tint, ruled && paint.ruled]}
    >
      {isCheckbox && <Glyph icon={isChecked ? SquareCheck : Square} color={isChecked ? 'accent' : 'muted'} />}
      <View style={[flow.fill, flow.tight]}>
        <View style={flow.spread}>
          <Text numberOfLines={2} style={flow.lead}>
            {entry.memo || t('journal.noMemo')}
          </Text>
          <View style={flow.trail}>
            <Amount minor={entry.totalMinor} beside={isCheckbox ? 32 : 0} />
          </View>
        </View>
        <View style={flow.spread}>
          <Text size="caption" color="muted" style={flow.lead}>
            {format.facts(entry.number ?? t('journal.noNumber'), format.day(entry.date))}
          </Text>
          <StatusPill status={entry.status} />
        </View>
      </View>
    </Tappable>
  );
});
