/** Whether the app can read a precise position, and if not, what the player has to change. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';
