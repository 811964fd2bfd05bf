/** What a player is told before leaving, whether by the Leave button or for an invite. */

const CONSEQUENCES =
  'Your team will stop seeing you. Your unlocked units and target will be cleared.';

const WARNING_BY_SOS_STATUS = {
  sending: "Your SOS hasn't been sent yet. Leaving cancels it.",
  received: 'Your SOS stays open, and everyone still sees where you raised it.',
  cancelling: 'Your SOS may still be open.',
};

export type SosStatus = keyof typeof WARNING_BY_SOS_STATUS;

export function describeLeave(sosStatus: SosStatus | undefined): string {
  return sosStatus ? `${WARNING_BY_SOS_STATUS[sosStatus]}\n\n${CONSEQUENCES}` : CONSEQUENCES;
}
