export { applyAlertResponse, applyServerList, closeAlert, type AlertList } from './alertList';
export { formatAcknowledgements, formatSosAge, isPositionOutdated } from './sosDetails';
