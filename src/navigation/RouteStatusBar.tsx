/** Sets the status bar's text color for the focused route; covered routes stay mounted. */

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type JSX } from 'react';

import { AlertBarContext } from '../components/common';
import type { RouteParamsByName } from './types';

type RouteName = keyof RouteParamsByName;

const DARK_ROUTE_NAMES: RouteName[] = ['Callsign', 'Lobby', 'FieldMap', 'OverlayCalibration'];

export interface RouteStatusBarProps {
  routeName: RouteName;
}

export function RouteStatusBar({ routeName }: RouteStatusBarProps): JSX.Element | null {
  const isFocused = useIsFocused();
  const hasAlertBar = useContext(AlertBarContext) !== null;
  if (!isFocused) return null;
  return (
    <StatusBar style={hasAlertBar || DARK_ROUTE_NAMES.includes(routeName) ? 'light' : 'dark'} />
  );
}
