/** Merges the server's lists of open alerts with single responses, which arrive in any order. */

import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';
import union from 'lodash/union';

interface ListedAlert {
  id: string;
  kind: 'sos' | 'announcement';
  createdAt: string;
  expiresAt: string | null;
}

export interface AlertList<TAlert extends ListedAlert> {
  /** Oldest first. Includes expired announcements, since no event announces an expiry. */
  alerts: TAlert[];
  /** Alerts that a late response must not restore. A list from the server always can. */
  closedAlertIds: string[];
}

export function applyServerList<TAlert extends ListedAlert>(
  list: AlertList<TAlert>,
  serverAlerts: TAlert[],
  serverTime: string
): AlertList<TAlert> {
  const unlistedAlerts = differenceBy(list.alerts, serverAlerts, 'id');
  // A response can overtake a list that was built before its alert existed.
  const [newerAlerts, closedAlerts] = partition(
    unlistedAlerts,
    ({ createdAt }) => Date.parse(createdAt) > Date.parse(serverTime)
  );
  return {
    alerts: [...serverAlerts, ...newerAlerts],
    closedAlertIds: union(
      list.closedAlertIds,
      closedAlerts.map(({ id }) => id)
    ),
  };
}

export function closeAlert<TAlert extends ListedAlert>(
  list: AlertList<TAlert>,
  alertId: string
): AlertList<TAlert> {
  return {
    alerts: list.alerts.filter(({ id }) => id !== alertId),
    closedAlertIds: union(list.closedAlertIds, [alertId]),
  };
}

export function applyAlertResponse<TAlert extends ListedAlert>(
  list: AlertList<TAlert>,
  alert: TAlert
): AlertList<TAlert> {
  const isClearedSos = alert.kind === 'sos' && alert.expiresAt !== null;
  if (isClearedSos) {
    return closeAlert(list, alert.id);
  }
  if (list.closedAlertIds.includes(alert.id)) {
    return list;
  }
  const alertById = new Map([...list.alerts, alert].map((item) => [item.id, item]));
  return { ...list, alerts: [...alertById.values()] };
}
