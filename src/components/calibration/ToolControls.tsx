/** Connects the controls of the selected tool to the draft and the camera. */

import type { JSX } from 'react';

import type { PlacementErrors } from '../../core/overlay';
import type { OverlayDraft, OverlaySettings } from '../../hooks/useOverlayDraft';
import { AlignControls } from './AlignControls';
import { ImageControls } from './ImageControls';
import { PlacementControls } from './PlacementControls';
import type { CalibrationTool } from './ToolPanel';
import type { CalibrationCamera } from './useCalibrationCamera';

const FIELDS_BY_TOOL = {
  position: ['centerLat', 'centerLng'],
  size: ['widthMeters', 'rotationDeg'],
} as const;

export function findToolWithError(errors: PlacementErrors): CalibrationTool | undefined {
  return (['position', 'size'] as const).find((tool) =>
    FIELDS_BY_TOOL[tool].some((field) => field in errors)
  );
}

export interface ToolControlsProps {
  tool: CalibrationTool;
  overlay: OverlaySettings;
  imageUri: string | null;
  draft: OverlayDraft;
  camera: CalibrationCamera;
  onStartMatch: () => void;
  onReplaceImage: () => void;
  onRemove?: () => void;
}

export function ToolControls({
  tool,
  overlay,
  imageUri,
  draft,
  camera,
  onStartMatch,
  onReplaceImage,
  onRemove,
}: ToolControlsProps): JSX.Element {
  function handleCenterOnMap(): void {
    camera.readCamera(({ lat, lng }) => draft.setPlacement({ centerLat: lat, centerLng: lng }));
  }

  switch (tool) {
    case 'align':
      return (
        <AlignControls
          opacity={overlay.opacity}
          canMatch={imageUri !== null}
          onStartMatch={onStartMatch}
          onCenterOnMap={handleCenterOnMap}
          onChangeOpacity={draft.setOpacity}
        />
      );
    case 'position':
    case 'size':
      return (
        <PlacementControls
          key={tool}
          fields={FIELDS_BY_TOOL[tool]}
          placement={overlay}
          draft={draft}
          onValueTyped={() => camera.frameOverlay(overlay)}
        />
      );
    case 'image':
      return (
        <ImageControls
          imageUri={imageUri}
          imageSize={overlay}
          isStaged={draft.stagedImageUri !== null}
          onReplace={onReplaceImage}
          onRemove={onRemove}
        />
      );
  }
}
