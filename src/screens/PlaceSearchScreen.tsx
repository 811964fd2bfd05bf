/** Jump to place. It is a modal, so the map under it keeps its state. */

import { useRef, type JSX } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GridBackdrop } from '../components/brand';
import { AlertBarOutlet, IconButton } from '../components/common';
import {
  PlaceSearchResults,
  SearchField,
  type PlaceSearchResultsProps,
} from '../components/search';
import { colors, spacing } from '../styles';

const MAX_QUERY_LENGTH = 100;

export interface PlaceSearchScreenProps extends PlaceSearchResultsProps {
  query: string;
  onQueryChange: (query: string) => void;
  onClose: () => void;
}

export function PlaceSearchScreen({
  query,
  onQueryChange,
  onClose,
  ...resultsProps
}: PlaceSearchScreenProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);

  function handleQueryChange(newQuery: string): void {
    onQueryChange(newQuery);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  /** A name can be ambiguous, so for one Return only closes the keyboard over the results. */
  function handleSubmit(): void {
    const { result, onSelectCoordinates } = resultsProps;
    if (result.kind === 'coordinates') onSelectCoordinates(result.position);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // Android opens the keyboard only for an input whose window is already shown.
      onShow={() => inputRef.current?.focus()}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <GridBackdrop />
          <IconButton
            icon="chevron-back"
            label="Close search"
            color={colors.textOnDark}
            onPress={onClose}
          />
          <View style={styles.searchField}>
            <SearchField
              ref={inputRef}
              label="Jump to place"
              maxLength={MAX_QUERY_LENGTH}
              value={query}
              onChangeText={handleQueryChange}
              onSubmitEditing={handleSubmit}
            />
          </View>
        </View>
        <ScrollView
          ref={scrollRef}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <PlaceSearchResults {...resultsProps} />
        </ScrollView>
      </KeyboardAvoidingView>
      <AlertBarOutlet onCloseModal={onClose} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  searchField: { flex: 1 },
  content: { gap: spacing.xl, padding: spacing.lg },
});
