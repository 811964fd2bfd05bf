/** Loads, shares and replaces the invites of the operation that this device commands. */

import { useKeepAwake } from 'expo-keep-awake';
import { useState, type JSX } from 'react';

import { buildInviteLink } from '../../core/invite';
import { useInvites, useReplaceInvite } from '../../hooks/useInvites';
import { useLiveOperation } from '../../hooks/useLiveOperation';
import { useRetryToast } from '../../hooks/useRetryToast';
import { InviteScreen } from '../../screens/InviteScreen';
import { getErrorMessage } from '../../services/api/errors';
import type { Operation } from '../../services/api/schema.generated';
import { showInfoToast } from '../../services/toasts';
import { useServices } from '../../state/ServicesContext';
import type { RouteProps } from '../types';

export function InviteWrapper({ navigation }: RouteProps<'Invite'>): JSX.Element | null {
  const operation = useLiveOperation();
  return operation && <OperationInvites operation={operation} onBack={navigation.goBack} />;
}

interface OperationInvitesProps {
  operation: Operation;
  onBack: () => void;
}

function OperationInvites({ operation, onBack }: OperationInvitesProps): JSX.Element {
  // The phone may lie on a table while a queue of players scans it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { apiClient, device } = useServices();
  const { data: invites, error: loadError, refetch } = useInvites(operation.id);
  const { mutate: replaceInvite, isPending: isReplacing } = useReplaceInvite(operation.id);
  const [forceName, setForceName] = useState<string>();
  const { showFailure, hideFailure } = useRetryToast(forceName);

  const force = operation.forces.find(({ name }) => name === forceName) ?? operation.forces[0]!;
  const invite = invites?.find(({ forceId }) => forceId === force.id);
  const link = invite && buildInviteLink(apiClient.getUri(), invite.token);

  const handleShare = (): void => {
    device
      .shareText(`Join ${force.name} in ${operation.name} on Squadgrid: ${link}`)
      .catch(() => showFailure("Couldn't share the link.", handleShare));
  };

  const handleReplace = (): void => {
    if (!invite) return;
    hideFailure();
    replaceInvite(invite, {
      onSuccess: () => showInfoToast(`${force.name} has a new code`),
      onError: (error) => showFailure(getErrorMessage(error), handleReplace),
    });
  };

  return (
    <InviteScreen
      operation={operation}
      selectedForce={force}
      link={link}
      loadError={loadError ? getErrorMessage(loadError) : undefined}
      isReplacing={isReplacing}
      onSelectForce={setForceName}
      onRetryLoad={() => void refetch()}
      onShare={handleShare}
      onReplace={handleReplace}
      onBack={onBack}
    />
  );
}
