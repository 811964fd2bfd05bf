export { formatAcknowledgements, formatSosAge } from './sosDetails';
