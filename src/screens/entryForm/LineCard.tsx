import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { flow } from '../../components/flow';
import { FormTextField } from '../../components/FormTextField';
import { Glyph } from '../../components/Glyph';
import { IconButton } from '../../components/IconButton';
import { PickerField } from '../../components/PickerField';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { movesOnTo } from '../../components/TextField';
import { useLook } from '../../context/LookContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { amountAsTyped, checkLine, emptyLine, type FormRules } from '../../domain/entryForm';
import { useNamedAccount } from '../../hooks/accounts';
import { useWording } from '../../hooks/app';
import { radius, sizes, space } from '../../theme';
import type { EntryForm } from '../../types/stored';
import { useFormCheck } from './FormCheckProvider';
import { describeAmountProblem } from './problems';

type Props = Pick<UseFormReturn<EntryForm>, 'control' | 'setFocus' | 'setValue'> & {
  index: number;
  isLast: boolean;
  rules: FormRules;
  onPickAccount(index: number): void;
  onRemove?(index: number): void;
};

/** A longer amount gets the whole width, so that all of it shows. */
const HALF_FIELD_CHARACTERS = 10;

export const LineCard = memo(function LineCard({
  control,
  setFocus,
  setValue,
  index,
  isLast,
  rules,
  onPickAccount,
  onRemove,
}: Props) {
  const wording = useWording();
  const { t } = wording;
  const line = index + 1;
  // Only what is wrong with the line is watched, so a keystroke draws its own field and not the card.
  const { accountId, problems, amounts, isLong } = useWatch({
    control,
    name: `lines.${index}`,
    compute(typed = emptyLine()) {
      const check = checkLine(typed, { currency: rules.currency });
      return {
        accountId: typed.accountId,
        problems: check.problems,
        isLong: Math.max(typed.debit.length, typed.credit.length) > HALF_FIELD_CHARACTERS,
        amounts: { debit: check.debit.problem, credit: check.credit.problem },
      };
    },
  });

  function amountField(side: 'debit' | 'credit', next: 'credit' | 'description') {
    const problem = amounts[side];
    const onBothSides = side === 'credit' && problems.includes('bothSides') ? t('entryForm.oneSideOnly') : undefined;
    return (
      <FormTextField
        half={!isLong}
        control={control}
        name={`lines.${index}.${side}`}
        label={t(`entry.${side}`)}
        aria-label={t(`entryForm.fields.${side}`, { line })}
        error={problem ? describeAmountProblem(problem, rules.currency, wording) : onBothSides}
        inputMode="decimal"
        inputAccessoryViewButtonLabel={t('common.next')}
        autoCorrect={false}
        {...movesOnTo(() => setFocus(`lines.${index}.${next}`))}
      />
    );
  }

  return (
    <Card>
      <View style={styles.top}>
        <View style={flow.fill}>
          <AccountField
            name={t('entryForm.fields.account', { line })}
            accountId={accountId}
            isNeeded={problems.includes('noAccount')}
            onPress={() => onPickAccount(index)}
          />
        </View>
        {onRemove && (
          <IconButton icon={Trash} label={t('entryForm.removeLine', { line })} onPress={() => onRemove(index)} />
        )}
      </View>
      <View style={flow.grid}>
        {amountField('debit', 'credit')}
        {amountField('credit', 'description')}
      </View>
      <OfferToBalance index={index} setValue={setValue} />
      <FormTextField
        control={control}
        name={`lines.${index}.description`}
        label={t('entryForm.description')}
        aria-label={t('entryForm.fields.description', { line })}
        {...(!isLast && movesOnTo(() => setFocus(`lines.${index + 1}.debit`)))}
      />
    </Card>
  );
});

function AccountField({
  name,
  accountId,
  isNeeded,
  onPress,
}: {
  name: string;
  accountId: string;
  isNeeded: boolean;
  onPress(): void;
}) {
  const { t } = useWording();
  const { account, title, isGone } = useNamedAccount(accountId);
  if (!accountId)
    return (
      <PickerField
        isEmpty
        label={name}
        name={name}
        value={t('entryForm.chooseAccount')}
        error={isNeeded ? t('entryForm.accountMissing') : undefined}
        onPress={onPress}
      />
    );

  const error = isGone || account?.isPostable === false ? t('entryForm.notPostable') : undefined;
  return <PickerField label={name} name={name} value={title} detail={account?.code} error={error} onPress={onPress} />;
}

function OfferToBalance({ index, setValue }: Pick<Props, 'index' | 'setValue'>) {
  const { t, format } = useWording();
  const { paint } = useLook();
  const { company } = useWorkspace();
  const { offer } = useFormCheck();
  if (offer?.index !== index) return null;

  return (
    <Tappable
      onPress={() => setValue(`lines.${index}.${offer.side}`, amountAsTyped(offer.amountMinor, company, format.locale))}
      style={[flow.spread, styles.offer, paint.tint]}
    >
      <View style={[flow.row, flow.lead]}>
        <Glyph icon={Scale} color="accent" size={sizes.smallIcon} />
        <Text color="accent" style={flow.shrink}>
          {t(`entryForm.balanceWith.${offer.side}`)}
        </Text>
      </View>
      <View style={flow.trail}>
        <Amount minor={offer.amountMinor} color="accent" beside={2 * space.ms} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  offer: { paddingHorizontal: space.ms, borderRadius: radius.control },
});
