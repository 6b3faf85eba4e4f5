import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback, useMemo, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { DayField } from '../../components/DayField';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { movesOnTo } from '../../components/TextField';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { FormRules } from '../../domain/entryForm';
import { useAccountLookup } from '../../hooks/accounts';
import { DiscardButton } from '../../modals/DiscardButton';
import { SendFailure } from '../../modals/SendFailure';
import type { ScreenProps } from '../../navigation/routes';
import { FormPage } from '../../templates/FormPage';
import type { Entry } from '../../types/journal';
import { AccountModal } from './AccountModal';
import { BalanceFooter } from './BalanceFooter';
import { FormCheckProvider } from './FormCheckProvider';
import { LineCard } from './LineCard';
import { describeObstacle } from './problems';
import { useEntryEditor } from './useEntryEditor';
import { useLineList } from './useLineList';

export function EntryFormScreen({ navigation, route }: ScreenProps<'EntryForm'>) {
  const { t } = useTranslation();
  const { company } = useWorkspace();
  const [draft] = useState(route.params.draft);
  const [pickingFor, setPickingFor] = useState<number>();
  const accounts = useAccountLookup().data;
  // An account that the phone's chart lacks may be newer than it, so the server has the last word on those.
  const rules = useMemo(
    (): FormRules => ({ currency: company, isPostable: (id) => accounts?.get(id)?.isPostable ?? true }),
    [company, accounts],
  );

  function leave(entry?: Entry, mustShow = false): void {
    if (!navigation.isFocused()) return;
    const previous = navigation.getState().routes.at(-2);
    const cameFrom = previous && (getFocusedRouteNameFromRoute(previous) ?? previous.name);
    if (entry && (mustShow || cameFrom === 'Entry')) navigation.popTo('Entry', { id: entry.id });
    else if (entry && cameFrom === 'Journal')
      navigation.popTo('Tabs', { screen: 'Journal', params: { opened: entry }, merge: true });
    else navigation.goBack();
  }

  const editor = useEntryEditor(draft, rules, leave);
  const { control, setFocus, setValue } = editor.form;
  const lines = useLineList(editor.form);
  const lastId = lines.rows.at(-1)?.id;
  const onRemove = lines.rows.length > 2 ? lines.remove : undefined;

  const renderRow = useCallback(
    ({ id }: { id: string }, index: number) => (
      <LineCard
        {...{ control, setFocus, setValue, index, rules, onRemove }}
        isLast={id === lastId}
        onPickAccount={setPickingFor}
      />
    ),
    [control, setFocus, setValue, rules, onRemove, lastId],
  );

  return (
    <FormCheckProvider control={control} rules={rules}>
      <FormPage
        heading={{
          eyebrow: t('journal.title'),
          title: t(draft.remote ? 'entryForm.edit' : 'entryForm.new'),
          accessory: editor.isStored && (
            <DiscardButton isUnconfirmed={editor.isUnconfirmed} onDiscard={editor.discard} />
          ),
        }}
        isSending={editor.sending.isRunning}
        rows={lines.rows}
        renderRow={renderRow}
        below={
          <>
            <ActionButton
              kind="secondary"
              icon={Plus}
              label={t('entryForm.addLine')}
              disabled={lines.isFull}
              onPress={lines.add}
            />
            {lines.isFull && (
              <Text color="warning" align="center">
                {describeObstacle({ kind: 'tooManyLines' }, t)}
              </Text>
            )}
          </>
        }
        floating={
          lines.lastRemoved &&
          !editor.sending.isRunning && (
            <ActionButton
              kind="secondary"
              icon={Undo}
              label={t('entryForm.restoreLine', { line: lines.lastRemoved.index + 1 })}
              disabled={lines.isFull}
              onPress={lines.restore}
            />
          )
        }
        actions={
          <>
            {editor.isUnsaved && !editor.sending.error && <Callout tone="danger" message={t('failures.storage')} />}
            <SendFailure sending={editor.sending} isUnconfirmed={editor.isUnconfirmed} onRetry={editor.retry} />
            <BalanceFooter sending={editor.sending} />
          </>
        }
      >
        <Controller
          control={control}
          name="date"
          render={({ field }) => <DayField label={t('periods.date')} value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="memo"
          label={t('entryForm.memo')}
          placeholder={t('entryForm.memoPlaceholder')}
          {...movesOnTo(() => setFocus('lines.0.debit'))}
        />
      </FormPage>
      {pickingFor !== undefined && (
        <AccountModal
          onPick={(id) => setValue(`lines.${pickingFor}.accountId`, id)}
          onClose={() => setPickingFor(undefined)}
        />
      )}
    </FormCheckProvider>
  );
}
