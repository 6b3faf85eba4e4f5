import { useIsFetching } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flow } from '../components/flow';
import { Glyph } from '../components/Glyph';
import { IconButton } from '../components/IconButton';
import { Initial } from '../components/Initial';
import { LanguageButton } from '../components/LanguageButton';
import { Spinner } from '../components/Spinner';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useLook } from '../context/LookContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { useWording } from '../hooks/app';
import { CompanyModal } from '../modals/CompanyModal';
import { radius, sizes, space } from '../theme';

type Props = { onBack?(): void; onOpenSettings(): void };

export function AppBar({ onBack, onOpenSettings }: Props) {
  const { t, paint, format } = useLook();
  const { company, member, profile } = useWorkspace();
  const { top } = useSafeAreaInsets();
  const [isSwitching, setSwitching] = useState(false);

  return (
    <View role="banner" style={[styles.bar, paint.surface, { paddingTop: top + space.xs }]}>
      {onBack && <IconButton icon={ArrowLeft} mirrors label={t('header.back')} onPress={onBack} />}
      <Tappable
        aria-label={t('header.switchCompany')}
        accessibilityValue={{ text: format.name(company) }}
        onPress={() => setSwitching(true)}
        style={styles.company}
      >
        <View style={flow.shrink}>
          <Text bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {format.name(company)}
          </Text>
          <Text size="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {format.facts(t(`session.roles.${member.role}`), company.currencyCode)}
          </Text>
        </View>
        <Glyph icon={ChevronDown} size={sizes.smallIcon} />
      </Tappable>
      <RefreshButton />
      <LanguageButton />
      {!onBack && (
        <Tappable aria-label={t('header.profile')} onPress={onOpenSettings} style={[flow.centred, styles.round]}>
          <Initial name={profile.user.displayName} size={32} />
        </Tappable>
      )}
      {isSwitching && <CompanyModal onClose={() => setSwitching(false)} />}
    </View>
  );
}

function RefreshButton() {
  const { t } = useWording();
  const { desk } = useWorkspace();
  const isFetching = useIsFetching({ type: 'active' }) > 0;
  return (
    <Tappable
      aria-label={t('header.refresh')}
      aria-busy={isFetching}
      onPress={() => void desk.figures.reload()}
      style={[flow.centred, styles.round]}
    >
      {isFetching ? <Spinner /> : <Glyph icon={RefreshCw} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
  },
  company: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    minHeight: sizes.input,
    marginEnd: 'auto',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  round: { borderRadius: radius.round },
});
