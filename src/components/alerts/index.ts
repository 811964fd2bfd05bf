export { AlertBar, type AlertBarProps } from './AlertBar';
export { AnnouncementBanner, type AnnouncementBannerProps } from './AnnouncementBanner';
export { OwnSosBanner, type OwnSosBannerProps } from './OwnSosBanner';
export { SosBanner, type SosBannerProps } from './SosBanner';
export { SosButton, type SosButtonProps } from './SosButton';
export { SosClearedBanner, type SosClearedBannerProps } from './SosClearedBanner';
export { SosSheet, type SosSheetProps } from './SosSheet';
