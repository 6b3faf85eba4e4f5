import Globe from 'lucide-react-native/icons/globe';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLook } from '../context/LookContext';
import { useRuntime } from '../context/RuntimeContext';
import { radius, space } from '../theme';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const LanguageButton = memo(function LanguageButton() {
  const { t, language } = useLook();
  const { preferences } = useRuntime();
  return (
    <Tappable
      aria-label={t('header.switchLanguage')}
      onPress={() => preferences.update({ language: language === 'en' ? 'ar' : 'en' })}
      style={[styles.button, flow.centred]}
    >
      <Glyph icon={Globe} />
      <Text size="caption" bold color="secondary" maxFontSizeMultiplier={1.3}>
        {t('header.otherLanguage')}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: 2, paddingHorizontal: space.xs, borderRadius: radius.round },
});
