import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { MAX_SEARCH_LENGTH } from '../config/limits';
import { useWording } from '../hooks/app';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = { label: string; placeholder: string; value: string; onChange(text: string): void; autoFocus?: boolean };

export function SearchField({ label, onChange, ...rest }: Props) {
  const { t } = useWording();
  return (
    <TextField
      icon={Search}
      aria-label={label}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={1.3}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        rest.value !== '' && <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
      }
      {...rest}
    />
  );
}
