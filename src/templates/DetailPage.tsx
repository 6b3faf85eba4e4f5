import type { ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { PageHeading } from '../components/PageHeading';
import { Page, pageStyles, type PageProps } from './Page';
import { usePullToRefresh } from './usePullToRefresh';

/** A heading over cards. Each read among them goes in a `Loaded`. */
export function DetailPage({ heading, children, ...page }: PageProps & { children: ReactNode }) {
  const refreshControl = usePullToRefresh();
  const content = [pageStyles.column, pageStyles.top, Boolean(page.floating) && pageStyles.clearOfFloating];
  return (
    <Page {...page}>
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={content}
        keyboardShouldPersistTaps="handled"
      >
        <PageHeading {...heading} />
        {children}
      </ScrollView>
    </Page>
  );
}
