import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../components/Callout';
import { reviewNotes, type ReviewNote } from '../../domain/entries';
import { useAccountLookup } from '../../hooks/accounts';
import { useToday, useWording } from '../../hooks/app';
import type { Navigation } from '../../navigation/routes';
import type { Entry, EntryDetail } from '../../types/journal';

type Props = { entry: EntryDetail; sameDay: Entry[] | undefined };

export function ReviewNotes({ entry, sameDay = [] }: Props) {
  const { t, format } = useWording();
  const navigation = useNavigation<Navigation>();
  const accounts = useAccountLookup().data;
  const notes = reviewNotes(entry, sameDay, useToday());
  if (notes.length === 0) return null;

  function describe(note: ReviewNote): string {
    switch (note.kind) {
      case 'future':
        return t('entry.notes.future');
      case 'backdated':
        return t('entry.notes.backdated', { count: note.days });
      case 'bothSides': {
        const account = accounts?.get(note.accountId);
        return account
          ? t('entry.notes.bothSides', { account: format.name(account) })
          : t('entry.notes.oneOnBothSides');
      }
      case 'twin':
        return t('entry.notes.twin', {
          number: note.twin.number ?? t('journal.noNumber'),
          status: t(`journal.status.${note.twin.status}`),
        });
    }
  }

  const twin = notes.find((note) => note.kind === 'twin')?.twin;
  return (
    <Callout
      tone="warning"
      title={t('entry.notes.title')}
      message={notes.map(describe).join('\n')}
      offer={
        twin && {
          label: t('entry.notes.openTwin'),
          onPress: () => navigation.push('Entry', { id: twin.id, listed: twin }),
        }
      }
    />
  );
}
