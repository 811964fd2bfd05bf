/** The paged list of active operations, with pull to refresh. Offline, its rows are disabled. */

import type { JSX } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet } from 'react-native';

import type { OperationSummary } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { SectionLabel } from '../common';
import { OperationListPlaceholder } from './OperationListPlaceholder';
import { OperationRow } from './OperationRow';

export interface OperationListProps {
  operations: OperationSummary[];
  /** Counts the operations on every page, loaded or not. */
  totalCount: number;
  /** The search that produced `operations`; empty when the list is not filtered. */
  appliedSearch: string;
  /** Epoch milliseconds on the server's clock. */
  nowMs: number;
  isLoading: boolean;
  isLoadingMore: boolean;
  isRefreshing: boolean;
  isOffline: boolean;
  onRefresh: () => void;
  onLoadMore: () => void;
  onSelectOperation: (operationId: string) => void;
}

export function OperationList({
  operations,
  totalCount,
  appliedSearch,
  nowMs,
  isLoading,
  isLoadingMore,
  isRefreshing,
  isOffline,
  onRefresh,
  onLoadMore,
  onSelectOperation,
}: OperationListProps): JSX.Element {
  const heading = `${appliedSearch === '' ? 'Active operations' : 'Results'} · ${totalCount}`;
  return (
    <FlatList
      aria-label="Operations"
      data={operations}
      keyExtractor={(operation) => operation.id}
      renderItem={({ item }) => (
        <OperationRow
          operation={item}
          nowMs={nowMs}
          isDisabled={isOffline}
          onSelect={onSelectOperation}
        />
      )}
      ListHeaderComponent={
        operations.length > 0 ? <SectionLabel role="heading">{heading}</SectionLabel> : null
      }
      ListEmptyComponent={
        <OperationListPlaceholder
          appliedSearch={appliedSearch}
          isLoading={isLoading}
          isOffline={isOffline}
        />
      }
      ListFooterComponent={
        isLoadingMore ? (
          <ActivityIndicator aria-label="Loading more operations" color={colors.primary} />
        ) : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          colors={[colors.primary]}
          tintColor={colors.primary}
          onRefresh={onRefresh}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() => onLoadMore()}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
