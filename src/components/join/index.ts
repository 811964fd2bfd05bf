export { JoinForm, type JoinFormProps, type JoinFormValues } from './JoinForm';
export { JoinSkeleton } from './JoinSkeleton';
export { RefusalMessage } from './RefusalMessage';
