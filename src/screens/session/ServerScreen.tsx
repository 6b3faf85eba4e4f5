import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../context/RuntimeContext';
import { readServerAddress } from '../../domain/serverAddress';
import { WelcomePage } from '../../templates/WelcomePage';

type Props = { current: string; onDone(): void };

export function ServerScreen({ current, onDone }: Props) {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const [typed, setTyped] = useState(current);
  const [wasTried, setTried] = useState(false);
  const result = readServerAddress(typed);

  function save(): void {
    if ('problem' in result) return setTried(true);
    preferences.update({ serverAddress: result.address });
    onDone();
  }

  return (
    <WelcomePage title={t('server.title')} hint={t('server.hint')}>
      <TextField
        label={t('server.address')}
        placeholder="erp.example.com"
        icon={Server}
        value={typed}
        onChangeText={setTyped}
        error={wasTried && 'problem' in result ? t(`server.problems.${result.problem}`) : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={save}
      />
      <ActionButton label={t('server.continue')} onPress={save} />
      {current !== '' && <ActionButton kind="secondary" label={t('common.cancel')} onPress={onDone} />}
    </WelcomePage>
  );
}
