import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../hooks/app';
import { sizes, space } from '../theme';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { TwoLines } from './TwoLines';

type Props = {
  name: string;
  code: string | null;
  depth: number;
  /** Undefined for a row that has no rows under it. */
  isOpen?: boolean;
  onToggle(): void;
  onFollow?(): void;
  /** A line of its own, under the name and the figures. */
  footnote?: ReactNode;
  /** The row's figures. */
  children: ReactNode;
};

const INDENT = 8;
const MAX_INDENTS = 4;
/** The most that indenting takes from a row's figures. */
export const TREE_INDENT_WIDTH = INDENT * MAX_INDENTS + space.ms;

/** A group's name folds it, and its figure leads to the account. All of any other row leads to the account. */
export function TreeRow({ name, code, depth, isOpen, onToggle, onFollow, footnote, children }: Props) {
  const { t } = useWording();
  const isGroup = isOpen !== undefined;
  const row = [
    flow.spread,
    styles.row,
    { paddingStart: space.sm + INDENT * Math.min(depth, MAX_INDENTS) + (isGroup ? 0 : space.lg) },
  ];
  const figures = [flow.trail, styles.figures];
  const Leading = onFollow ? Tappable : View;
  const label = <TwoLines title={name} detail={code} bold={isGroup} />;

  if (!isGroup) {
    return (
      <Leading testID="tree-row" onPress={onFollow} style={row}>
        {label}
        <View style={figures}>{children}</View>
        {footnote}
      </Leading>
    );
  }

  return (
    <View testID="tree-row" style={row}>
      <Tappable repeats aria-expanded={isOpen} onPress={onToggle} style={[flow.lead, styles.toggle]}>
        <Glyph icon={isOpen ? ChevronDown : ChevronRight} size={sizes.smallIcon} mirrors />
        {label}
      </Tappable>
      <Leading accessibilityHint={onFollow && t('accounts.open')} onPress={onFollow} style={figures}>
        {children}
      </Leading>
      {footnote}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: space.md, paddingVertical: 6 },
  figures: { justifyContent: 'center' },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
