/** The routes of the root stack and their parameters. */

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParamsByName = {
  Callsign: undefined;
  Lobby: undefined;
  ScanInvite: undefined;
  AcceptInvite: { token: string };
  CreateOperation: undefined;
  StructureEditor: undefined;
  Join: {
    operationId: string;
    /** Marks the commander's unit pick, the last step of creating an operation. */
    isNewOperation?: boolean;
    /** Replaces the password and admits only to `forceId`. */
    invite?: { token: string; forceId: string };
  };
  FieldMap: undefined;
  EditOperation: undefined;
  Invite: undefined;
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
