import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  name: string;
  code: string | null;
  depth: number;
  /** Undefined for a row that has no rows under it. */
  isOpen?: boolean;
  onToggle(): void;
  onFollow?(): void;
  /** The row's figures. */
  children: ReactNode;
};

const INDENT = 8;
const MAX_INDENTS = 4;
/** The most that indenting takes from a row's figures. */
export const TREE_INDENT_WIDTH = INDENT * MAX_INDENTS + space.ms;

/** A group's name folds it, and its figure leads to the account. All of any other row leads to the account. */
export function TreeRow({ name, code, depth, isOpen, onToggle, onFollow, children }: Props) {
  const { t } = useTranslation();
  const isGroup = isOpen !== undefined;
  const row = [
    flow.spread,
    styles.row,
    { paddingStart: space.sm + INDENT * Math.min(depth, MAX_INDENTS) + (isGroup ? 0 : space.lg) },
  ];
  const figures = [flow.trail, styles.cell];
  const label = (
    <View style={[flow.lead, styles.cell]}>
      <Text bold={isGroup}>{name}</Text>
      {code ? (
        <Text size="caption" color="muted">
          {code}
        </Text>
      ) : null}
    </View>
  );

  if (!isGroup) {
    const Row = onFollow ? Tappable : View;
    return (
      <Row testID="tree-row" onPress={onFollow} style={row}>
        {label}
        <View style={figures}>{children}</View>
      </Row>
    );
  }

  const Figures = onFollow ? Tappable : View;
  return (
    <View testID="tree-row" style={row}>
      <Tappable aria-expanded={isOpen} onPress={onToggle} style={[flow.lead, styles.toggle]}>
        <Glyph icon={isOpen ? ChevronDown : ChevronRight} size={sizes.smallIcon} mirrors />
        {label}
      </Tappable>
      <Figures accessibilityHint={onFollow && t('accounts.open', { name })} onPress={onFollow} style={figures}>
        {children}
      </Figures>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: space.md },
  cell: { justifyContent: 'center', paddingVertical: 6 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
