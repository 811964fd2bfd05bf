/** The colors a force can have. White text reaches a contrast of 4.5:1 on each. */

export interface ForceColor {
  hex: string;
  label: string;
  defaultForceName: string;
}

export const FORCE_COLORS: readonly ForceColor[] = [
  { hex: '#1D63D8', label: 'Blue', defaultForceName: 'BLUE FORCE' },
  { hex: '#CF2E2E', label: 'Red', defaultForceName: 'RED FORCE' },
  { hex: '#1E7F45', label: 'Green', defaultForceName: 'GREEN FORCE' },
  { hex: '#7A3FD1', label: 'Purple', defaultForceName: 'PURPLE FORCE' },
  { hex: '#9A6200', label: 'Tan', defaultForceName: 'TAN FORCE' },
  { hex: '#0B7A85', label: 'Teal', defaultForceName: 'TEAL FORCE' },
];
