import { View } from 'react-native';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/FieldFrame';
import { flow } from '../../components/flow';
import { Initial } from '../../components/Initial';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { TwoLines } from '../../components/TwoLines';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { localiseDigits } from '../../domain/digits';
import { usePreferences, useWording } from '../../hooks/app';
import { useOwnerCheck } from '../../hooks/useOwnerCheck';
import { DetailPage } from '../../templates/DetailPage';
import { sizes } from '../../theme';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useWording();
  const { device } = useRuntime();
  const { user } = useWorkspace().profile;
  const [{ language, arabicDigits, appearance, appLock }, update] = usePreferences();
  const owner = useOwnerCheck(() => update({ appLock: !appLock }));

  return (
    <DetailPage heading={{ eyebrow: t('common.appName'), title: t('settings.title') }}>
      <Card>
        <View style={flow.looseRow}>
          <Initial name={user.displayName} size={sizes.touch} />
          <TwoLines title={user.displayName} detail={user.email} style={flow.fill} />
        </View>
      </Card>
      <Card>
        <FieldFrame label={t('settings.language')}>
          <Segments
            label={t('settings.language')}
            options={['ar', 'en', 'system']}
            value={language ?? user.locale ?? 'system'}
            nameOf={(option) => t(`settings.languages.${option}`)}
            onChange={(value) => update({ language: value })}
          />
        </FieldFrame>
        <FieldFrame label={t('settings.digits')}>
          <Segments
            label={t('settings.digits')}
            options={['arabic', 'western']}
            value={arabicDigits}
            nameOf={(option) => localiseDigits('123', option === 'arabic' ? 'ar' : 'en')}
            onChange={(value) => update({ arabicDigits: value })}
          />
        </FieldFrame>
        <FieldFrame label={t('settings.appearance')}>
          <Segments
            label={t('settings.appearance')}
            options={['light', 'dark', 'system']}
            value={appearance}
            nameOf={(option) => t(`settings.appearances.${option}`)}
            onChange={(value) => update({ appearance: value })}
          />
        </FieldFrame>
      </Card>
      <Card>
        <Toggle label={t('lock.setting')} hint={t('lock.settingHint')} value={appLock} onChange={owner.check} />
        {owner.isUnavailable && (
          <Callout
            tone="warning"
            message={t('lock.unavailable')}
            offer={appLock ? { label: t('lock.turnOff'), onPress: () => update({ appLock: false }) } : undefined}
          />
        )}
      </Card>
      <SignOutButton />
      <Text size="caption" color="muted" align="center">
        {t('settings.version', { version: device.appVersion })}
      </Text>
    </DetailPage>
  );
}
