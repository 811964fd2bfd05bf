/** Two values of the overlay's placement. Return moves from the first field to the second. */

import { useRef, type JSX } from 'react';
import type { TextInput } from 'react-native';

import {
  formatPlacement,
  parsePlacementField,
  type OverlayPlacement,
  type PlacementField,
} from '../../core/overlay';
import type { OverlayDraft } from '../../hooks/useOverlayDraft';
import { PlacementRow, type PlacementRowProps } from './PlacementRow';

export interface PlacementControlsProps {
  fields: readonly [PlacementField, PlacementField];
  placement: OverlayPlacement;
  draft: OverlayDraft;
  /** Called when a field loses the focus with a valid typed value. */
  onValueTyped: () => void;
}

export function PlacementControls({
  fields: [firstField, secondField],
  placement,
  draft,
  onValueTyped,
}: PlacementControlsProps): JSX.Element {
  const secondInputRef = useRef<TextInput>(null);
  const texts = { ...formatPlacement(placement), ...draft.typedTexts };

  /** Replaces valid text with its formatted value, which shows how it was parsed. */
  function handleBlur(field: PlacementField): void {
    const { changes } = parsePlacementField(field, draft.typedTexts[field] ?? '');
    if (changes) {
      draft.setPlacement(changes);
      onValueTyped();
    }
  }

  function getRowProps(field: PlacementField): PlacementRowProps {
    return {
      field,
      text: texts[field],
      error: draft.errors[field],
      onChangeText: (text) => draft.setFieldText(field, text),
      onBlur: () => handleBlur(field),
      onNudge: (stepCount) => draft.nudgeField(field, stepCount),
    };
  }

  return (
    <>
      <PlacementRow {...getRowProps(firstField)} onNext={() => secondInputRef.current?.focus()} />
      <PlacementRow {...getRowProps(secondField)} ref={secondInputRef} />
    </>
  );
}
