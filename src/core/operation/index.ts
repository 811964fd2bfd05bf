export { getJoinRefusal, getRequiredForceId, type JoinRefusal } from './admission';
export { callsignSchema, createNameSchema, passwordSchema } from './fieldSchemas';
export { FORCE_COLORS, type ForceColor } from './forceColors';
export {
  createForceSchema,
  createUnitSchema,
  editedDetailsSchema,
  operationDetailsSchema,
  passwordEntrySchema,
  type EditedDetails,
  type EditedDetailsInput,
  type OperationDetails,
} from './formSchemas';
export { createGameDay, getGameDayRange } from './gameDay';
export {
  CALLSIGN_LENGTH,
  FORCE_NAME_LENGTH,
  MAX_FORCE_COUNT,
  MAX_UNITS_PER_FORCE,
  OPERATION_NAME_LENGTH,
  PASSWORD_LENGTH,
  UNIT_NAME_LENGTH,
} from './limits';
export {
  completeStructure,
  createStructureDraft,
  type IdentifiedForce,
  type IdentifiedUnit,
} from './savedStructure';
export {
  addForce,
  addUnit,
  canAddForce,
  canAddUnit,
  canRemoveForce,
  changeForceColor,
  createDefaultStructure,
  DEFAULT_UNIT_NAME,
  fillEmptyForces,
  hasUnitPassword,
  removeForce,
  removeUnit,
  updateForce,
  updateUnit,
  type ForceDetails,
  type ForceDraft,
  type StructureDraft,
  type UnitDraft,
} from './structure';
export { getNameLength, normalizeName, normalizePassword } from './text';
