import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../context/LookContext';
import type { Minor } from '../domain/money';
import { Amount } from './Amount';
import { flow } from './flow';
import { Tappable } from './Tappable';
import { TwoLines } from './TwoLines';

type Props = {
  title: string;
  detail?: string;
  minor?: Minor;
  ruled?: boolean;
  onPress?(): void;
  /** Under the amount. */
  children?: ReactNode;
};

/** A row of a flush card or a list: two lines, with the amount at the end. */
export function AmountRow({ title, detail, minor, ruled = false, onPress, children }: Props) {
  const { paint } = useLook();
  const Row = onPress ? Tappable : View;
  return (
    <Row testID="amount-row" accessible onPress={onPress} style={[flow.spread, flow.inset, ruled && paint.ruled]}>
      <TwoLines title={title} detail={detail} />
      <View style={flow.trail}>
        {minor !== undefined && <Amount minor={minor} />}
        {children}
      </View>
    </Row>
  );
}
