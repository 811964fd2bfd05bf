export { formatAge } from './formatAge';
