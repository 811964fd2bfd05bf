/** The commander places the organiser's field map over the satellite map. */

import { useState, type JSX } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CalibrationMap,
  CalibrationTopBar,
  DistantOverlayHint,
  findToolWithError,
  MatchPanel,
  NoImagePanel,
  ToolControls,
  ToolPanel,
  UploadPanel,
  useCrosshairAreaInsets,
  ZoomableImage,
  type CalibrationCamera,
  type CalibrationTool,
  type LandmarkMatching,
} from '../components/calibration';
import { OverlayImageNotice, StatusBarScrim } from '../components/field';
import type { Position } from '../core/geo';
import { isPixelExpected } from '../core/overlay';
import type { OverlayDraft } from '../hooks/useOverlayDraft';
import type { OverlayImageState } from '../hooks/useOverlayImage';
import type { OverlayUpload } from '../hooks/useOverlayUpload';
import { colors } from '../styles';

export interface OverlayCalibrationScreenProps {
  draft: OverlayDraft;
  savedImage: OverlayImageState;
  upload: OverlayUpload;
  camera: CalibrationCamera;
  matching: LandmarkMatching;
  ownPosition: Position | null;
  isSaving: boolean;
  onSearch: () => void;
  /** Called only if every field is valid. */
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
  matching,
  ownPosition,
  isSaving,
  onSearch,
  onSave,
  onRemove,
  onBack,
}: OverlayCalibrationScreenProps): JSX.Element {
  const [selectedTool, setSelectedTool] = useState<CalibrationTool>('align');
  const safeAreaInsets = useSafeAreaInsets();
  const mapInsets = useCrosshairAreaInsets();
  const { overlay, stagedImageUri } = draft;
  const { match, imageRef, startMatch, markPoint, cancelMatch } = matching;
  const imageUri = stagedImageUri ?? savedImage.uri;
  const isMarkingImage = match !== null && isPixelExpected(match);
  const canSave = overlay !== null && !match && !upload.isPicking && upload.progress === null;

  function handleSelectTool(tool: CalibrationTool): void {
    Keyboard.dismiss();
    setSelectedTool(tool);
  }

  function handleSave(): void {
    const invalidTool = findToolWithError(draft.errors);
    handleSelectTool(invalidTool ?? selectedTool);
    if (!invalidTool) onSave();
  }

  function renderPanel(): JSX.Element {
    if (upload.progress !== null) {
      return <UploadPanel progress={upload.progress} onCancel={upload.cancelUpload} />;
    }
    if (!overlay) {
      return <NoImagePanel isPicking={upload.isPicking} onChooseImage={upload.chooseImage} />;
    }
    if (match) {
      return <MatchPanel match={match} onMarkPoint={markPoint} onCancel={cancelMatch} />;
    }
    return (
      <ToolPanel
        selectedTool={selectedTool}
        isDisabled={isSaving || upload.isPicking}
        onSelectTool={handleSelectTool}
      >
        <ToolControls
          tool={selectedTool}
          overlay={overlay}
          imageUri={imageUri}
          draft={draft}
          camera={camera}
          onStartMatch={startMatch}
          onReplaceImage={upload.chooseImage}
          onRemove={onRemove}
        />
      </ToolPanel>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the panel's padding for the home indicator.
      keyboardVerticalOffset={-safeAreaInsets.bottom}
      style={styles.screen}
    >
      <View style={[styles.mapArea, { minHeight: mapInsets.top + mapInsets.bottom }]}>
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
          isSaving={isSaving}
          onBack={onBack}
          onSearch={isMarkingImage ? undefined : onSearch}
          onSave={canSave ? handleSave : undefined}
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
  mapArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.navy },
});
