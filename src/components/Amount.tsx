import { Text as Span } from 'react-native';
import { useLook, type Ink } from '../context/LookContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { splitAtArabicDecimals, type Minor } from '../domain/money';
import { ARABIC_DECIMALS_SCALE, sizes, space, typeSizes, type TypeSize } from '../theme';
import { Text } from './Text';

type Props = {
  minor: Minor;
  size?: TypeSize;
  bold?: boolean;
  color?: Ink;
  align?: 'start' | 'end';
  withPlus?: boolean;
  /** Width inside the card that something else always takes on the amount's line. */
  beside?: number;
  maxFontSizeMultiplier?: number;
};

/** The average width of an amount's characters, as a share of the font's size. */
const CHARACTER_WIDTH = 0.56;
const PAGE_AND_CARD_PADDING = 4 * space.md + 2;

/** The largest font size at which a text fits on one line of a card. */
export function sizeThatFits(text: string, windowWidth: number, beside: number): number {
  return (Math.min(windowWidth, sizes.pane) - PAGE_AND_CARD_PADDING - beside) / (text.length * CHARACTER_WIDTH);
}

/** Never cut or wrapped: an amount that even its own line cannot hold is drawn smaller. */
export function Amount({
  minor,
  size = 'small',
  bold = true,
  color,
  align = 'end',
  withPlus,
  beside = 0,
  ...rest
}: Props) {
  const { format, windowWidth, fontScale } = useLook();
  const text = format.amount(minor, useWorkspace().company, { withPlus });
  const fontSize = Math.min(typeSizes[size], sizeThatFits(text, windowWidth, beside) / fontScale);
  const [whole, decimals] = splitAtArabicDecimals(text);

  return (
    <Text
      {...rest}
      size={size}
      bold={bold}
      color={color}
      align={align}
      style={fontSize < typeSizes[size] && { fontSize }}
    >
      {whole}
      {decimals ? <Span style={{ fontSize: fontSize * ARABIC_DECIMALS_SCALE }}>{decimals}</Span> : null}
    </Text>
  );
}
