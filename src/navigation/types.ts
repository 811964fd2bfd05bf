/** The routes of the root stack and their parameters. */

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParamsByName = {
  Callsign: undefined;
  Lobby: undefined;
  CreateOperation: undefined;
  StructureEditor: undefined;
  /** `isNewOperation` marks the commander's unit pick, the last step of creating an operation. */
  Join: { operationId: string; isNewOperation?: boolean };
  FieldMap: undefined;
  OverlayCalibration: undefined;
  OperationInfo: undefined;
  UnlockSubgroup: undefined;
  Settings: undefined;
  EditCallsign: undefined;
  Privacy: undefined;
};

export type RouteProps<Name extends keyof RouteParamsByName> = NativeStackScreenProps<
  RouteParamsByName,
  Name
>;
