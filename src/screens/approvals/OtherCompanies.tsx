import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { flow } from '../../components/flow';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { TwoLines } from '../../components/TwoLines';
import { roleCan } from '../../config/roles';
import { useLook } from '../../context/LookContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useWording } from '../../hooks/app';
import { WaitingCount } from '../../modals/WaitingCount';

export function OtherCompanies() {
  const { t, format } = useWording();
  const { paint } = useLook();
  const { session } = useRuntime();
  const { profile, company } = useWorkspace();
  const others = profile.memberships.filter(
    ({ companyId, role }) => companyId !== company.id && roleCan(role, 'decideEntries'),
  );
  if (others.length === 0) return null;

  return (
    <Card flush title={t('approvals.otherCompanies')}>
      {others.map((member) => (
        <Tappable
          key={member.companyId}
          onPress={() => session.switchCompany(member.companyId)}
          style={[flow.row, flow.inset, paint.ruled]}
        >
          <View style={[flow.fill, flow.spread]}>
            <TwoLines title={format.name(member.company)} />
            <WaitingCount member={member} />
          </View>
          <Glyph icon={ChevronRight} color="muted" mirrors />
        </Tappable>
      ))}
    </Card>
  );
}
