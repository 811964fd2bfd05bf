/** Design tokens. `LOOK.md` says where each is used. */

export const colors = {
  navy: '#0D2137',
  navyPanel: 'rgba(13, 33, 55, 0.94)',
  navyGridLine: '#172E48',
  primary: '#1A365D',
  primaryRaised: '#2C5282',
  action: '#C05621',
  actionText: '#9C4221',
  actionTint: '#FDEBDF',

  background: '#F3F6FA',
  surface: '#FFFFFF',
  tint: '#E6EDF6',
  divider: '#DDE4EC',
  inputBorder: '#B9C6D6',
  switchTrack: '#8795A8',
  scrim: 'rgba(8, 18, 31, 0.62)',

  text: '#14202E',
  textSecondary: '#4A5568',
  textPlaceholder: '#667385',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#B4C4D9',

  success: '#22754A',
  successTint: '#DFF3E7',
  successOnDark: '#5FD68F',
  danger: '#C53030',
  dangerTint: '#FDECEC',
  dangerBorder: '#EBB4B4',
  warningText: '#6B4200',
  warningTint: '#FFF1D0',

  target: '#FFC233',
  frozen: '#667385',
  objectiveMarker: '#9A6200',
  dangerMarker: '#7A3FD1',
  haloFill: 'rgba(255, 255, 255, 0.18)',
  haloStroke: 'rgba(255, 255, 255, 0.7)',

  logoGrid: '#3B6295',
  logoArrow: '#F08A3C',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, card: 12, panel: 16, sheet: 22, round: 999 } as const;

/** Minimum control sizes in points; `map` is sized for gloves. */
export const touchTarget = { standard: 48, map: 56 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(13, 33, 55, 0.12)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)' },
} as const;

/** The largest factor by which the system's text size setting enlarges text. */
export const MAX_FONT_SCALE = 1.5;
