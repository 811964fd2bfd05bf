export { CallsignField } from './CallsignField';
