import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { TabProps } from '../../navigation/routes';
import { DetailPage } from '../../templates/DetailPage';
import { LeaveAnswer, LoansAnswer, PayslipsAnswer } from './Answers';

export function MeScreen({ navigation }: TabProps<'Me'>) {
  const { t } = useTranslation();
  const { profile, member } = useWorkspace();
  return (
    <DetailPage heading={{ eyebrow: t('me.eyebrow'), title: profile.user.displayName }}>
      {member.employeeId === null ? (
        <Callout tone="info" message={t('me.notAnEmployee')} />
      ) : (
        <>
          <PayslipsAnswer onPress={() => navigation.navigate('Payslips')} />
          <LeaveAnswer onPress={() => navigation.navigate('Leave')} />
          <LoansAnswer onPress={() => navigation.navigate('Loans')} />
        </>
      )}
      <Card flush>
        <LinkRow
          icon={Settings}
          tone="neutral"
          title={t('settings.title')}
          detail={t('settings.purpose')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </DetailPage>
  );
}
