export { CalibrationMap, type CalibrationMapProps } from './CalibrationMap';
export { CalibrationTopBar, type CalibrationTopBarProps } from './CalibrationTopBar';
export { MatchPanel, type MatchPanelProps } from './MatchPanel';
export { NoImagePanel, type NoImagePanelProps } from './NoImagePanel';
export { SettingsPanel, type SettingsPanelProps } from './SettingsPanel';
export { UploadPanel, type UploadPanelProps } from './UploadPanel';
export { useCalibrationCamera, type CalibrationCamera } from './useCalibrationCamera';
export { useViewfinderInsets } from './Viewfinder';
export { ZoomableImage, type ZoomableImageHandle, type ZoomableImageProps } from './ZoomableImage';
