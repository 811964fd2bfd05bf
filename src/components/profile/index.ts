export { CallsignField, type CallsignFieldProps } from './CallsignField';
