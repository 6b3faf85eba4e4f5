import { useCallback, useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { MAX_ENTRY_LINES } from '../../config/limits';
import { emptyLine, isEmptyLine } from '../../domain/entryForm';
import type { EntryForm, LineForm } from '../../types/stored';

/** Adds and removes lines. Removed ones can be restored, last first, for as long as the form is open. */
export function useLineList({ control, getValues }: UseFormReturn<EntryForm>) {
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  const [removed, setRemoved] = useState<{ index: number; line: LineForm }[]>([]);
  const lastRemoved = removed.at(-1);

  const removeLine = useCallback(
    (index: number) => {
      const line = { ...getValues(`lines.${index}`) };
      if (!isEmptyLine(line)) setRemoved((earlier) => [...earlier, { index, line }]);
      remove(index);
    },
    [getValues, remove],
  );

  return {
    rows: fields,
    isFull: fields.length >= MAX_ENTRY_LINES,
    lastRemoved,
    add: () => append(emptyLine(), { shouldFocus: false }),
    remove: removeLine,
    restore(): void {
      if (!lastRemoved) return;
      insert(Math.min(lastRemoved.index, fields.length), lastRemoved.line, { shouldFocus: false });
      setRemoved(removed.slice(0, -1));
    },
  };
}
