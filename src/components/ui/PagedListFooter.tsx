import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';
import { ErrorState } from './ErrorState';
import { Spinner } from './Spinner';

export function PagedListFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <Spinner />}
      {hasFailed && (
        <ErrorState isCompact error={query.error} onRetry={() => void query.fetchNextPage()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { padding: theme.spacing.gutter },
}));
