/** Input limits. The server enforces the same values, except for passwords, which it never sees. */

/** An inclusive range, in Unicode code points. */
export interface LengthRange {
  min: number;
  max: number;
}

export const CALLSIGN_LENGTH: LengthRange = { min: 2, max: 16 };
export const OPERATION_NAME_LENGTH: LengthRange = { min: 3, max: 40 };
export const FORCE_NAME_LENGTH: LengthRange = { min: 1, max: 20 };
export const UNIT_NAME_LENGTH: LengthRange = { min: 1, max: 20 };
export const PASSWORD_LENGTH: LengthRange = { min: 4, max: 32 };

export const MAX_FORCE_COUNT = 4;
export const MAX_UNITS_PER_FORCE = 8;
