import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { flow } from '../../components/flow';
import { PageMessage } from '../../components/PageMessage';
import { useLook } from '../../context/LookContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { TabProps } from '../../navigation/routes';
import { SidePaneContext } from '../../templates/Page';
import { sizes } from '../../theme';
import type { Entry, EntryStatus } from '../../types/journal';
import { EntryPane } from '../entry/EntryPane';
import { JournalList } from './JournalList';

/** On a tablet the list and the open entry stand side by side. */
export function JournalScreen({ navigation, route }: TabProps<'Journal'>) {
  const { t } = useTranslation();
  const { windowWidth, paint } = useLook();
  const isSplit = windowWidth >= sizes.tablet;
  const { company } = useWorkspace();
  const opened = route.params?.opened?.companyId === company.id ? route.params.opened : undefined;

  const open = useCallback(
    (listed: Entry) =>
      isSplit ? navigation.setParams({ opened: listed }) : navigation.navigate('Entry', { id: listed.id, listed }),
    [navigation, isSplit],
  );
  const setStatus = useCallback((status: EntryStatus | undefined) => navigation.setParams({ status }), [navigation]);

  return (
    <View style={styles.panes}>
      <View style={isSplit ? [styles.side, paint.page] : flow.fill}>
        <SidePaneContext value={isSplit && opened !== undefined}>
          <JournalList
            status={route.params?.status}
            onStatus={setStatus}
            openId={isSplit ? opened?.id : undefined}
            onOpen={open}
          />
        </SidePaneContext>
      </View>
      {isSplit && (
        <View style={[flow.fill, !opened && flow.centred]}>
          {opened ? (
            <EntryPane
              key={opened.id}
              id={opened.id}
              listed={opened}
              onDeleted={() => navigation.setParams({ opened: undefined })}
            />
          ) : (
            <PageMessage icon={BookOpen} title={t('journal.noneOpen')} hint={t('journal.noneOpenHint')} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.pane + sizes.page },
  side: { width: sizes.pane, borderEndWidth: 1 },
});
