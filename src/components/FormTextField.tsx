import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { MAX_TEXT_LENGTH } from '../config/limits';
import { isBlank, isTooLong } from '../domain/text';
import { useWording } from '../hooks/app';
import { TextField, type TextFieldProps } from './TextField';

type Props<Form extends FieldValues> = Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> & {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  /** Makes the field required. */
  ifBlank?: string;
};

/** Text past the limit gets a message and is never cut, so nothing that was pasted is lost. */
export function FormTextField<Form extends FieldValues>({ control, name, ifBlank, error, ...rest }: Props<Form>) {
  const { t } = useWording();
  const validate = (text: string) => !isTooLong(text) && !(ifBlank && isBlank(text));
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name, rules: { validate } });

  const ownError = isTooLong(value) ? t('common.tooLong', { limit: MAX_TEXT_LENGTH }) : fieldState.error && ifBlank;
  return <TextField ref={ref} value={value} onChangeText={onChange} error={error ?? ownError} {...rest} />;
}
