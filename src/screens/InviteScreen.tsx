/** The commander's QR code and link for each force. */

import { useState, type JSX } from 'react';

import {
  ActionButton,
  ConfirmDialog,
  LoadErrorLayout,
  Notice,
  ScreenLayout,
} from '../components/common';
import { SegmentedTabs } from '../components/form';
import { InviteCard } from '../components/invite';
import type { Force, Operation } from '../services/api/schema.generated';

export interface InviteScreenProps {
  operation: Operation;
  selectedForce: Force;
  /** The invite link of `selectedForce`; undefined until it has loaded. */
  link: string | undefined;
  loadError?: string;
  isReplacing: boolean;
  onSelectForce: (forceName: string) => void;
  onRetryLoad: () => void;
  onShare: () => void;
  onReplace: () => void;
  onBack: () => void;
}

export function InviteScreen({
  operation,
  selectedForce,
  link,
  loadError,
  isReplacing,
  onSelectForce,
  onRetryLoad,
  onShare,
  onReplace,
  onBack,
}: InviteScreenProps): JSX.Element {
  const [isConfirming, setIsConfirming] = useState(false);
  const headerProps = { title: 'Invite Players', onBack };
  const isLoading = link === undefined;

  function handleConfirmReplace(): void {
    setIsConfirming(false);
    onReplace();
  }

  if (isLoading && loadError !== undefined) {
    return (
      <LoadErrorLayout
        {...headerProps}
        errorTitle="Couldn't load the invites"
        errorMessage={loadError}
        onRetry={onRetryLoad}
      />
    );
  }

  return (
    <ScreenLayout
      {...headerProps}
      footer={
        <ActionButton
          label="Share link"
          icon="share-outline"
          isDisabled={isLoading || isReplacing}
          onPress={onShare}
        />
      }
    >
      {operation.areForcesLocked && (
        <Notice
          icon="lock-closed"
          tone="warning"
          message="Forces are locked. No new player can join until you unlock them in Info."
        />
      )}
      {operation.forces.length > 1 && (
        <SegmentedTabs
          labels={operation.forces.map((force) => force.name)}
          selectedLabel={selectedForce.name}
          onSelect={onSelectForce}
        />
      )}
      <InviteCard operationName={operation.name} force={selectedForce} link={link} />
      <ActionButton
        label="Replace code"
        icon="refresh"
        variant="secondary"
        isBusy={isReplacing}
        isDisabled={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="refresh"
        title="Replace this code?"
        message={`The code and link for ${selectedForce.name} stop working. Players who have joined stay in.`}
        confirmLabel="Replace"
        cancelLabel="Cancel"
        onConfirm={handleConfirmReplace}
        onCancel={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}
