export { MAX_NOTE_LENGTH, sharedMarkerFormSchema, type SharedMarkerFormValues } from './formSchema';
