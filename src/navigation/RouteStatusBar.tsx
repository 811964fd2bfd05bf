/** Sets the status bar's text color for the focused route; covered routes stay mounted. */

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { JSX } from 'react';

import type { RouteParamsByName } from './types';

type RouteName = keyof RouteParamsByName;

const DARK_ROUTE_NAMES: RouteName[] = ['Callsign', 'Lobby', 'FieldMap', 'OverlayCalibration'];

export interface RouteStatusBarProps {
  routeName: RouteName;
}

export function RouteStatusBar({ routeName }: RouteStatusBarProps): JSX.Element | null {
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return <StatusBar style={DARK_ROUTE_NAMES.includes(routeName) ? 'light' : 'dark'} />;
}
