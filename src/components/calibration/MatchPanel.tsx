/** The instructions for the current step of "Match 2 points". */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPixelExpected, type FitError, type LandmarkMatch } from '../../core/overlay';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { colors } from '../../styles';
import { ActionButton, AppText, ButtonRow, FieldError, FooterBar, SectionLabel } from '../common';
import { ControlPanel } from './ControlPanel';

const INSTRUCTIONS = [
  'Drag or tap to put the crosshair on a clear landmark, such as a junction.',
  'Put the crosshair on the same landmark. Zoom in to be exact.',
  'Pick a second landmark, as far from the first as you can.',
  'Put the crosshair on the second landmark. Position, size and angle follow.',
];

const MESSAGE_BY_ERROR: Record<FitError, string> = {
  pixelsTooClose: 'The two points are too close together. Pick a landmark further from point 1.',
  positionsTooClose:
    'The two points are too close together on the map. Move to the second landmark.',
  positionsTooFar: 'These points would make the image over 20 km wide. Check both of them.',
};

export interface MatchPanelProps {
  match: LandmarkMatch;
  onMarkPoint: () => void;
  onCancel: () => void;
}

export function MatchPanel({ match, onMarkPoint, onCancel }: MatchPanelProps): JSX.Element {
  const stepIndex = match.pixels.length + match.positions.length;
  const landmarkNumber = match.positions.length + 1;
  const title = `Point ${landmarkNumber} on ${isPixelExpected(match) ? 'your image' : 'the satellite map'}`;
  useScreenReaderMessage(title);
  return (
    <ControlPanel
      footer={
        <FooterBar>
          <ButtonRow>
            <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
            <ActionButton label={`Mark point ${landmarkNumber}`} onPress={onMarkPoint} />
          </ButtonRow>
        </FooterBar>
      }
    >
      <View>
        <SectionLabel>
          Match 2 points · Step {stepIndex + 1} of {INSTRUCTIONS.length}
        </SectionLabel>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
      </View>
      <View style={styles.message}>
        {match.error ? (
          <FieldError message={MESSAGE_BY_ERROR[match.error]} />
        ) : (
          <AppText variant="caption" color={colors.textSecondary}>
            {INSTRUCTIONS[stepIndex]}
          </AppText>
        )}
      </View>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the crosshair does not move between steps.
  message: { minHeight: 36 },
});
