import { createContext, useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useRequired } from '../../context/required';
import { balancingOffer, checkForm, type BalancingOffer, type FormCheck, type FormRules } from '../../domain/entryForm';
import type { EntryForm } from '../../types/stored';

type Props = { control: Control<EntryForm>; rules: FormRules; children: ReactNode };

const FormCheckContext = createContext<(FormCheck & { offer: BalancingOffer | null }) | null>(null);

export const useFormCheck = () => useRequired(FormCheckContext);

/** Checks the whole form once a keystroke, and draws again only the parts that show the result. */
export function FormCheckProvider({ control, rules, children }: Props) {
  const form = useWatch({ control }) as EntryForm;
  const value = useMemo(() => {
    const check = checkForm(form, rules);
    return { ...check, offer: balancingOffer(form, check) };
  }, [form, rules]);
  return <FormCheckContext value={value}>{children}</FormCheckContext>;
}
