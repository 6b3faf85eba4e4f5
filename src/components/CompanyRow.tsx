import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useWording } from '../hooks/app';
import type { Membership } from '../types/session';
import { ChoiceRow } from './ChoiceRow';
import { IconTile } from './IconTile';

type Props = { member: Membership; isChosen?: boolean; trailing?: ReactNode; onPress(): void };

export function CompanyRow({ member: { company, role }, ...row }: Props) {
  const { t, format } = useWording();
  return (
    <ChoiceRow
      leading={<IconTile icon={Building} />}
      title={format.name(company)}
      detail={format.facts(t(`session.roles.${role}`), company.currencyCode)}
      {...row}
    />
  );
}
