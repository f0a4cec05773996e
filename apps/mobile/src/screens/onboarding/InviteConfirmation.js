import { useQuery } from '@tanstack/react-query';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { LoadingState } from '../../components/common/LoadingState';
import { RequestErrorState } from '../../components/common/RequestErrorState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { getErrorMessage } from '../../utils/errorMessages';
import { JarBadge } from './JarBadge';

const UNUSABLE_INVITE_CODES = [
  'invite_not_found',
  'invite_expired',
  'invite_revoked',
  'invite_exhausted',
];

const isUnusableInviteError = error => UNUSABLE_INVITE_CODES.includes(error?.code);

/** Shows the name of the family behind `code`, and joins it once the user agrees. */
export function InviteConfirmation({ code, onCancel }) {
  const { invites, session, preferences } = useServices();
  const lookup = useQuery({
    queryKey: ['inviteFamily', code],
    queryFn: () => invites.getInviteFamily(code),
  });
  const join = useSubmission({
    mutationFn: () => session.joinFamily({ code }),
    onSuccess: () => preferences.update({ joinedInviteCode: code }),
  });
  const inviteError = [lookup.error, join.error].find(isUnusableInviteError);
  const question = lookup.data && `Join “${lookup.data.familyName}”?`;
  useAnnouncement(inviteError ? getErrorMessage(inviteError) : question);

  if (lookup.isPending) return <LoadingState message="Checking the invite…" />;
  if (inviteError) {
    return (
      <EmptyState
        icon="qr-code"
        title="You'll need another invite"
        message={getErrorMessage(inviteError)}
      >
        <Button label="Use another invite" onPress={onCancel} />
      </EmptyState>
    );
  }
  if (lookup.isError) {
    return (
      <RequestErrorState
        error={lookup.error}
        title="Couldn't check the invite"
        offlineMessage="Connect to the internet to join your family."
        onRetry={lookup.refetch}
      />
    );
  }

  return (
    <EmptyState
      illustration={<JarBadge />}
      title={question}
      message="This device will share the family's cards, points and rewards."
    >
      <ErrorMessage error={join.error} />
      <Button label="Join this family" onPress={join.submit} />
      <Button label="Not my family" variant="text" disabled={join.isPending} onPress={onCancel} />
    </EmptyState>
  );
}
