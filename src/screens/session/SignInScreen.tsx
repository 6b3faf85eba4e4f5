import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { flow } from '../../components/flow';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { movesOnTo } from '../../components/TextField';
import { useRuntime } from '../../context/RuntimeContext';
import { cleanTyped } from '../../domain/digits';
import { hostOf } from '../../domain/serverAddress';
import { useAction } from '../../hooks/useAction';
import { describeFailure } from '../../i18n/failures';
import type { SignedOutReason } from '../../stores/session';
import { WelcomePage } from '../../templates/WelcomePage';
import { isFailure } from '../../types/errors';
import type { Credentials } from '../../types/session';
import { ServerScreen } from './ServerScreen';

export function SignInScreen({ reason }: { reason: SignedOutReason }) {
  const { t } = useTranslation();
  const { session, services, serverAddress } = useRuntime();
  const { SignInFooter } = services;
  const address = serverAddress() ?? '';
  const [isAskingServer, setAskingServer] = useState(address === '');
  const [showsPassword, setShowsPassword] = useState(false);
  const { control, handleSubmit, setFocus } = useForm<Credentials>({ defaultValues: { identifier: '', password: '' } });

  const signIn = useAction(({ identifier, password }: Credentials) =>
    session.signIn(address, { identifier: cleanTyped(identifier), password }),
  );
  const submit = () => void handleSubmit(signIn.run)();

  if (isAskingServer) return <ServerScreen current={address} onDone={() => setAskingServer(false)} />;
  return (
    <WelcomePage title={t('session.title')} hint={t('session.hint')}>
      {signIn.error ? (
        <Callout
          tone="danger"
          message={
            isFailure(signIn.error, 'unauthorized') ? t('session.wrongCredentials') : describeFailure(signIn.error, t)
          }
        />
      ) : (
        reason && !signIn.isRunning && <Callout tone="warning" message={t(`session.${reason}`)} />
      )}
      <FormTextField
        control={control}
        name="identifier"
        label={t('session.identifier')}
        ifBlank={t('session.identifierMissing')}
        icon={UserRound}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...movesOnTo(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('session.password')}
        ifBlank={t('session.passwordMissing')}
        icon={Lock}
        secureTextEntry={!showsPassword}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
        accessory={
          <IconButton
            icon={showsPassword ? EyeOff : Eye}
            label={t(showsPassword ? 'session.hideTyped' : 'session.showTyped')}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      <ActionButton label={t('session.signIn')} isBusy={signIn.isRunning} onPress={submit} />
      {services.serverAddress === null && (
        <View style={[flow.wrap, flow.centred]}>
          <Text color="muted" style={flow.shrink}>
            {hostOf(address)}
          </Text>
          <ActionButton
            kind="link"
            label={t('server.change')}
            disabled={signIn.isRunning}
            onPress={() => setAskingServer(true)}
          />
        </View>
      )}
      {SignInFooter && <SignInFooter onSignIn={signIn.run} />}
    </WelcomePage>
  );
}
