/** Connects Overlay Calibration to the live operation, the image upload and the place search. */

import { useState, type JSX } from 'react';

import { useCalibrationCamera, useLandmarkMatching } from '../../components/calibration';
import { ConfirmDialog } from '../../components/common';
import { DiscardDialog } from '../../components/form';
import type { Position } from '../../core/geo';
import { useAbortController } from '../../hooks/useAbortController';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLiveOperation } from '../../hooks/useLiveOperation';
import { createDefaultOverlay, useOverlayDraft } from '../../hooks/useOverlayDraft';
import { useOverlayImage } from '../../hooks/useOverlayImage';
import { useOverlayUpload } from '../../hooks/useOverlayUpload';
import { useOwnFix } from '../../hooks/useOwnFix';
import { usePublishOverlay } from '../../hooks/usePublishOverlay';
import { useRetryToast } from '../../hooks/useRetryToast';
import { OverlayCalibrationScreen } from '../../screens/OverlayCalibrationScreen';
import { getApiError, getErrorMessage } from '../../services/api/errors';
import type { Operation, OverlayUpdate } from '../../services/api/schema.generated';
import { playSuccessHaptic } from '../../services/haptics';
import { showInfoToast } from '../../services/toasts';
import type { RouteProps } from '../types';
import { PlaceSearchWrapper } from './PlaceSearchWrapper';

type WrapperProps = RouteProps<'OverlayCalibration'>;

export function OverlayCalibrationWrapper(props: WrapperProps): JSX.Element | null {
  const operation = useLiveOperation();
  return operation && <LoadedCalibration operation={operation} {...props} />;
}

function LoadedCalibration({
  operation,
  navigation,
}: WrapperProps & { operation: Operation }): JSX.Element {
  const ownFix = useOwnFix();
  const savedImage = useOverlayImage(operation.overlay);
  const draft = useOverlayDraft(operation.overlay);
  const camera = useCalibrationCamera(operation.overlay ?? ownFix);
  const upload = useOverlayUpload(operation.id, (image, localUri) =>
    camera.readCamera((center) => {
      draft.stageImage(image, localUri, center);
      if (!draft.overlay) camera.frameOverlay(createDefaultOverlay(image, center));
    })
  );
  const { mutate: publishOverlay, isPending } = usePublishOverlay(operation.id);
  const { createSignal } = useAbortController();
  // An edit withdraws Retry. A snapshot, which only replaces the saved overlay, does not.
  const { showFailure, hideFailure } = useRetryToast(draft.isDirty ? draft.overlay : null);
  const discardGuard = useDiscardGuard(draft.isDirty || upload.progress !== null);
  const matching = useLandmarkMatching(draft, camera);
  const [isSearching, setIsSearching] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function handleBack(): void {
    if (matching.match) {
      matching.undoPoint();
    } else {
      navigation.goBack();
    }
  }
  useHardwareBack(handleBack);

  const handlePublish = (overlay: OverlayUpdate | null): void => {
    hideFailure();
    setIsConfirmingRemoval(false);
    publishOverlay(
      { update: overlay, signal: createSignal() },
      {
        onSuccess: () => {
          playSuccessHaptic();
          showInfoToast(overlay ? 'Field map sent to all players' : 'Field map removed');
          navigation.popTo('FieldMap');
        },
        onError: (error) =>
          showFailure(
            getErrorMessage(error),
            getApiError(error)?.code === 'image_not_found'
              ? upload.chooseImage
              : () => handlePublish(overlay)
          ),
      }
    );
  };

  function handleSelectPlace(position: Position, zoom: number): void {
    setIsSearching(false);
    camera.moveCamera(position, zoom);
  }

  return (
    <>
      <OverlayCalibrationScreen
        draft={draft}
        savedImage={savedImage}
        upload={upload}
        camera={camera}
        ownPosition={ownFix}
        matching={matching}
        isSaving={isPending}
        onSearch={() => setIsSearching(true)}
        onSave={() => handlePublish(draft.overlay)}
        onRemove={operation.overlay ? () => setIsConfirmingRemoval(true) : undefined}
        onBack={handleBack}
      />
      {isSearching && (
        <PlaceSearchWrapper onSelect={handleSelectPlace} onClose={() => setIsSearching(false)} />
      )}
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        icon="trash-outline"
        title="Remove the field map?"
        message="Every player will see only the satellite map. The image and its calibration will be deleted."
        confirmLabel="Remove"
        cancelLabel="Keep"
        onConfirm={() => handlePublish(null)}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
      <DiscardDialog
        title="Discard your changes?"
        message="Players will keep the map they have now."
        isSaving={isPending}
        {...discardGuard}
      />
    </>
  );
}
