import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { flow } from '../../components/flow';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { useLook } from '../../context/LookContext';
import { useCan, useIsOnline } from '../../hooks/app';
import { useBeginDraft } from '../../hooks/entryWrites';
import type { Navigation } from '../../navigation/routes';
import { FLOATING_SHADOW, radius } from '../../theme';

export const NewEntryButton = memo(function NewEntryButton() {
  const { t } = useTranslation();
  const { paint, colors } = useLook();
  const navigation = useNavigation<Navigation>();
  const isOnline = useIsOnline();
  const begin = useBeginDraft();
  if (!useCan('writeEntries')) return null;

  return (
    <Tappable
      aria-label={t('entryForm.new')}
      accessibilityHint={isOnline ? undefined : t('offline.actionNeedsConnection')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('EntryForm', { draft: begin.blank() })}
      style={[styles.button, flow.centred, isOnline ? paint.primary : { backgroundColor: colors.inputBorder }]}
      pressedStyle={paint.primaryPressed}
    >
      <Glyph icon={Plus} color="onPrimary" size={26} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: { width: 56, height: 56, borderRadius: radius.card, boxShadow: FLOATING_SHADOW },
});
