/** The commander places the organiser's field map over the satellite map. */

import { useRef, type JSX } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import {
  CalibrationMap,
  CalibrationTopBar,
  DistantOverlayHint,
  MatchPanel,
  NoImagePanel,
  SettingsPanel,
  UploadPanel,
  useCrosshairAreaInsets,
  ZoomableImage,
  type CalibrationCamera,
  type ZoomableImageHandle,
} from '../components/calibration';
import { OverlayImageNotice, StatusBarScrim } from '../components/field';
import type { Position } from '../core/geo';
import {
  addMatchPixel,
  addMatchPosition,
  EMPTY_MATCH,
  isPixelExpected,
  type LandmarkMatch,
} from '../core/overlay';
import type { OverlayDraft } from '../hooks/useOverlayDraft';
import type { OverlayImageState } from '../hooks/useOverlayImage';
import type { OverlayUpload } from '../hooks/useOverlayUpload';
import { colors } from '../styles';

export interface OverlayCalibrationScreenProps {
  draft: OverlayDraft;
  savedImage: OverlayImageState;
  upload: OverlayUpload;
  camera: CalibrationCamera;
  ownPosition: Position | null;
  /** Null unless "Match 2 points" is in progress. */
  match: LandmarkMatch | null;
  isSaving: boolean;
  onChangeMatch: (match: LandmarkMatch | null) => void;
  onSearch: () => void;
  onSave: () => void;
  /** Omit while no overlay is saved. */
  onRemove?: () => void;
  onBack: () => void;
}

export function OverlayCalibrationScreen({
  draft,
  savedImage,
  upload,
  camera,
  ownPosition,
  match,
  isSaving,
  onChangeMatch,
  onSearch,
  onSave,
  onRemove,
  onBack,
}: OverlayCalibrationScreenProps): JSX.Element {
  const imageRef = useRef<ZoomableImageHandle>(null);
  const insets = useCrosshairAreaInsets();
  const { overlay, stagedImageUri } = draft;
  const imageUri = stagedImageUri ?? savedImage.uri;
  const isMarkingImage = match !== null && isPixelExpected(match);
  const isBusy = isSaving || upload.isPicking || upload.progress !== null;

  function handleStartMatch(): void {
    Keyboard.dismiss();
    onChangeMatch(EMPTY_MATCH);
  }

  function handleConfirmPoint(): void {
    if (!overlay || !match) return;
    if (imageRef.current) {
      onChangeMatch(addMatchPixel(match, overlay, imageRef.current.getCenterPixel()));
      return;
    }
    camera.readCamera((center) => {
      const { placement, ...nextMatch } = addMatchPosition(match, overlay, center);
      onChangeMatch(placement ? null : nextMatch);
      if (placement) {
        draft.setPlacement(placement);
        camera.frameOverlay({ ...overlay, ...placement });
      }
    });
  }

  function handleCenterOnMap(): void {
    camera.readCamera(({ lat, lng }) => draft.setPlacement({ centerLat: lat, centerLng: lng }));
  }

  function renderPanel(): JSX.Element {
    if (upload.progress !== null) {
      return <UploadPanel progress={upload.progress} onCancel={upload.cancelUpload} />;
    }
    if (!overlay) {
      return <NoImagePanel isPicking={upload.isPicking} onChooseImage={upload.chooseImage} />;
    }
    if (match) {
      return (
        <MatchPanel
          match={match}
          onConfirmPoint={handleConfirmPoint}
          onCancel={() => onChangeMatch(null)}
        />
      );
    }
    return (
      <SettingsPanel
        overlay={overlay}
        draft={draft}
        isBusy={isBusy}
        onValueTyped={() => camera.frameOverlay(overlay)}
        onCenterOnMap={handleCenterOnMap}
        onStartMatch={imageUri === null ? undefined : handleStartMatch}
        onRemove={onRemove}
        onSave={onSave}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.mapArea, { minHeight: insets.top + insets.bottom }]}>
        <CalibrationMap
          camera={camera}
          overlay={overlay}
          imageUri={imageUri}
          ownPosition={ownPosition}
          match={match}
        />
        {isMarkingImage && overlay && imageUri !== null && (
          <ZoomableImage
            ref={imageRef}
            imageUri={imageUri}
            imageSize={overlay}
            markedPixels={match.pixels}
          />
        )}
        <StatusBarScrim />
        <CalibrationTopBar
          onBack={onBack}
          onSearch={isMarkingImage ? undefined : onSearch}
          onReplaceImage={overlay && !match && !isBusy ? upload.chooseImage : undefined}
        >
          {stagedImageUri === null && <OverlayImageNotice {...savedImage} />}
          {overlay && !match && camera.idleCenter && (
            <DistantOverlayHint overlay={overlay} cameraCenter={camera.idleCenter} />
          )}
        </CalibrationTopBar>
      </View>
      {renderPanel()}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  mapArea: { flex: 1, backgroundColor: colors.navy },
});
