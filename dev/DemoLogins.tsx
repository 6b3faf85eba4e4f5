import { StyleSheet, View } from 'react-native';
import { Chip } from '../src/components/Chip';
import { Text } from '../src/components/Text';
import { useLook } from '../src/context/LookContext';
import type { SignInFooterProps } from '../src/services/appServices';
import { space } from '../src/theme';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';

const CAPTION = { en: 'Or try a demo account', ar: 'أو جرّب حسابًا تجريبيًا' };

export function DemoLogins({ onSignIn }: SignInFooterProps) {
  const { language } = useLook();

  return (
    <View style={styles.footer}>
      <Text size="caption" color="muted" align="center">
        {CAPTION[language]}
      </Text>
      <View style={styles.logins}>
        {DEMO_LOGINS.map(({ identifier, label }) => (
          <Chip
            key={identifier}
            label={label[language]}
            onPress={() => onSignIn({ identifier, password: DEMO_PASSWORD })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  logins: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
