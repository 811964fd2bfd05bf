/** Sets the target from a typed MGRS reference. While it stays mounted, closing it keeps the text. */

import { useRef, useState, type JSX } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { parseGridReference, type Position } from '../../core/geo';
import { fonts } from '../../styles';
import { ActionButton, BottomSheet, ButtonRow, TextField } from '../common';
import { GridTargetPreview } from './GridTargetPreview';

export interface GridReferenceSheetProps {
  isVisible: boolean;
  ownPosition: Position | null;
  onSubmit: (target: Position) => void;
  onClose: () => void;
}

export function GridReferenceSheet({
  isVisible,
  ownPosition,
  onSubmit,
  onClose,
}: GridReferenceSheetProps): JSX.Element {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  // Every reference is incomplete while it is typed, so an error waits for Set target.
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { target, error } = parseGridReference(text, ownPosition);

  function handleChangeText(newText: string): void {
    setText(newText);
    setIsErrorShown(false);
  }

  function handleSubmit(): void {
    if (target) {
      handleChangeText('');
      onSubmit(target.position);
    } else {
      setIsErrorShown(true);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Target by grid reference"
      onDismiss={onClose}
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        ref={inputRef}
        label="MGRS reference"
        isLabelHidden
        placeholder="e.g. 421 944"
        hint={
          target
            ? undefined
            : 'The MGRS digits are enough for a place near you. A full reference works anywhere.'
        }
        error={isErrorShown ? error : undefined}
        value={text}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // Both keyboards open with digits in view and still offer letters.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password'}
        // In landscape, Android would replace the sheet and its preview with a full-screen editor.
        disableFullscreenUI
        returnKeyType="done"
        submitBehavior="submit"
        style={styles.input}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {target && <GridTargetPreview target={target} ownPosition={ownPosition} />}
      <ButtonRow>
        <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
        <ActionButton label="Set target" onPress={handleSubmit} />
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.mono, fontSize: 20 },
});
