/**
 * The overlay being calibrated. Typed text is kept apart from the values, so the preview holds the
 * last valid value while a field is invalid, and nudges are not rounded to the displayed digits.
 */

import omit from 'lodash/omit';
import { useState } from 'react';

import type { Position } from '../core/geo';
import {
  calculateNudgedValue,
  parsePlacementField,
  validatePlacement,
  type OverlayPlacement,
  type PlacementErrors,
  type PlacementField,
  type PlacementTexts,
} from '../core/overlay';
import type { Overlay, OverlayImage } from '../services/api/schema.generated';

export type OverlaySettings = Omit<Overlay, 'operationId' | 'updatedAt'>;

export interface OverlayDraft {
  /** Null until the operation has an overlay or an image has been staged. */
  overlay: OverlaySettings | null;
  /** The local file of an image that is staged but not saved. */
  stagedImageUri: string | null;
  /** The fields that are being typed in, or were left invalid. */
  typedTexts: Partial<PlacementTexts>;
  /** A message for each field that prevents saving. */
  errors: PlacementErrors;
  isDirty: boolean;
  /** A replacement image keeps the current settings; the first image gets the default ones. */
  stageImage: (image: OverlayImage, localUri: string, defaultCenter: Position) => void;
  setPlacement: (changes: Partial<OverlayPlacement>) => void;
  setOpacity: (opacity: number) => void;
  nudgeField: (field: PlacementField, stepCount: number) => void;
  setFieldText: (field: PlacementField, text: string) => void;
}

export function createDefaultOverlay(image: OverlayImage, { lat, lng }: Position): OverlaySettings {
  return {
    ...image,
    centerLat: lat,
    centerLng: lng,
    widthMeters: 1000,
    rotationDeg: 0,
    opacity: 0.7,
  };
}

export function useOverlayDraft(savedOverlay: Overlay | null): OverlayDraft {
  const [editedOverlay, setEditedOverlay] = useState<OverlaySettings | null>(null);
  const [stagedImageUri, setStagedImageUri] = useState<string | null>(null);
  const [typedTexts, setTypedTexts] = useState<Partial<PlacementTexts>>({});

  function updateOverlay(getChanges: (overlay: OverlaySettings) => Partial<OverlaySettings>): void {
    setEditedOverlay((edited) => {
      const overlay = edited ?? savedOverlay;
      return overlay && { ...overlay, ...getChanges(overlay) };
    });
  }

  function clearTypedTexts(fields: string[]): void {
    setTypedTexts((texts) => omit(texts, fields));
  }

  function setPlacement(changes: Partial<OverlayPlacement>): void {
    clearTypedTexts(Object.keys(changes));
    updateOverlay(() => changes);
  }

  const currentOverlay = editedOverlay ?? savedOverlay;
  return {
    overlay: currentOverlay,
    stagedImageUri,
    typedTexts,
    errors: currentOverlay ? validatePlacement(currentOverlay, typedTexts) : {},
    isDirty: editedOverlay !== null || Object.keys(typedTexts).length > 0,
    stageImage: (image, localUri, defaultCenter) => {
      setStagedImageUri(localUri);
      setEditedOverlay((edited) => {
        const overlay = edited ?? savedOverlay;
        return overlay ? { ...overlay, ...image } : createDefaultOverlay(image, defaultCenter);
      });
    },
    setPlacement,
    setOpacity: (opacity) => updateOverlay(() => ({ opacity })),
    nudgeField: (field, stepCount) => {
      clearTypedTexts([field]);
      updateOverlay((overlay) => ({ [field]: calculateNudgedValue(overlay, field, stepCount) }));
    },
    setFieldText: (field, text) => {
      const { changes } = parsePlacementField(field, text);
      if (changes) setPlacement(changes);
      setTypedTexts((texts) => ({ ...texts, [field]: text }));
    },
  };
}
