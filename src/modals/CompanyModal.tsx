import { useTranslation } from 'react-i18next';
import { CompanyRow } from '../components/CompanyRow';
import { roleCan } from '../config/roles';
import { useRuntime } from '../context/RuntimeContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { Sheet } from './Sheet';
import { WaitingCount } from './WaitingCount';

export function CompanyModal({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { profile, company } = useWorkspace();

  return (
    <Sheet title={t('session.yourCompanies')} onClose={onClose}>
      {profile.memberships.map((member) => (
        <CompanyRow
          key={member.companyId}
          member={member}
          isChosen={member.companyId === company.id}
          trailing={roleCan(member.role, 'decideEntries') && <WaitingCount member={member} />}
          onPress={() => {
            onClose();
            session.switchCompany(member.companyId);
          }}
        />
      ))}
    </Sheet>
  );
}
