/** The wording of an open SOS's age, position and acknowledgements. */

import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatAge } from '../time';

const MAX_NAMED_CALLSIGNS = 3;

interface Acknowledgements {
  acknowledgedPlayerNumbers: readonly number[];
  acknowledgedCallsigns: readonly string[];
}

interface SosTimes {
  createdAt: string;
  positionReceivedAt: string | null;
}

/** Returns null if nobody has acknowledged. */
export function formatAcknowledgements({
  acknowledgedPlayerNumbers,
  acknowledgedCallsigns,
}: Acknowledgements): string | null {
  const callsigns = acknowledgedCallsigns.slice(0, MAX_NAMED_CALLSIGNS);
  if (callsigns.length === 0) return null;
  const otherCount = acknowledgedPlayerNumbers.length - callsigns.length;
  return `Acknowledged by ${callsigns.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

export function isPositionOutdated({ createdAt, positionReceivedAt }: SosTimes): boolean {
  return positionReceivedAt !== null && differenceInMinutes(createdAt, positionReceivedAt) >= 1;
}

/** Gives the position's own age if it predates the SOS, because the sender may have moved since. */
export function formatSosAge({ createdAt, positionReceivedAt }: SosTimes, nowMs: number): string {
  const age = `Raised ${formatAge(createdAt, nowMs)}`;
  return positionReceivedAt !== null && isPositionOutdated({ createdAt, positionReceivedAt })
    ? `${age} · Position from ${formatAge(positionReceivedAt, nowMs)}`
    : age;
}
