import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { ChooseCompanyScreen } from '../screens/session/ChooseCompanyScreen';
import { LockGuard } from '../screens/session/LockGuard';
import { SignInScreen } from '../screens/session/SignInScreen';
import { CompanyShell } from './CompanyShell';

export function SessionGate() {
  const session = useStore(useRuntime().session);
  if (session.phase === 'starting') return null;
  if (session.phase === 'signedOut') return <SignInScreen reason={session.reason} />;

  const { desk, profile, companyId } = session;
  const member = profile.memberships.find((candidate) => candidate.companyId === companyId);
  return (
    <LockGuard>
      {member ? (
        <CompanyShell desk={desk} profile={profile} member={member} />
      ) : (
        <ChooseCompanyScreen memberships={profile.memberships} />
      )}
    </LockGuard>
  );
}
