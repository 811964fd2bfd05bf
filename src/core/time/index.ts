export { formatAge } from './formatAge';
export { formatGameDay } from './formatGameDay';
