import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { LoadingState } from '../../components/common/LoadingState';
import { RequestErrorState } from '../../components/common/RequestErrorState';
import { Screen } from '../../components/common/Screen';
import { useClockValue } from '../../hooks/useClock';
import { useToast } from '../../hooks/useToast';
import { createIconKey } from '../../utils/icons';
import { getRemainingMinutes } from '../../utils/inviteExpiry';
import { InviteDetails } from './InviteDetails';
import { useInvite } from './useInvite';

export function InviteScreen() {
  const { query, renewal } = useInvite();

  return (
    <Screen title="Invite">
      {query.isPending && <LoadingState message="Getting your invite…" />}
      {query.isError && (
        <RequestErrorState
          error={query.error}
          title="Couldn't get an invite"
          offlineMessage="Your invite will appear here as soon as you're back online."
          onRetry={query.refetch}
        />
      )}
      {query.isSuccess && <LoadedInvite invite={query.data} renewal={renewal} />}
    </Screen>
  );
}

function LoadedInvite({ invite, renewal }) {
  const { showToast } = useToast();
  const remainingMinutes = useClockValue(now => getRemainingMinutes(invite, now));
  const [isConfirming, setIsConfirming] = useState(false);

  function handleRenewed() {
    setIsConfirming(false);
    showToast({ icon: createIconKey('checkmark-circle'), message: 'New invite ready' });
  }

  function renewInvite() {
    return renewal.submit(undefined, { onSuccess: handleRenewed });
  }

  if (remainingMinutes === 0) {
    return (
      <EmptyState
        icon="time"
        title="This invite has expired"
        message="Each invite works for 24 hours."
      >
        <ErrorMessage error={renewal.error} />
        <Button label="Make a new invite" onPress={renewInvite} />
      </EmptyState>
    );
  }

  return (
    <>
      <InviteDetails
        url={invite.url}
        remainingMinutes={remainingMinutes}
        onRenew={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="qr-code"
        title="Make a new invite?"
        message="The current link and QR code will stop working. Devices that have joined stay in the family."
        confirmLabel="Replace invite"
        error={renewal.error}
        onConfirm={renewInvite}
        onClose={() => setIsConfirming(false)}
        onHidden={renewal.reset}
      />
    </>
  );
}
