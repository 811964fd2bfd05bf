export { AlertBarHost } from './AlertBarHost';
export { listAlertTitles } from './alertTitles';
export { AnnouncementBanner } from './AnnouncementBanner';
export { OwnSosBanner } from './OwnSosBanner';
export { SosBanner, type SosBannerProps } from './SosBanner';
export { SosButton } from './SosButton';
export { SosClearedBanner } from './SosClearedBanner';
export { SosSheet } from './SosSheet';
