import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { selectActiveDevices } from '../../store/selectors/family';

/**
 * @returns {{query: object, renewal: object}} The query for the family's usable invite, and the
 *   mutation that replaces it. The invite also has `receivedAt`, by this device's clock.
 */
export function useInvite() {
  const { invites, clock } = useServices();
  const queryClient = useQueryClient();
  const isParentMode = useAppStore(state => state.isParentMode);
  const isOffline = useAppStore(state => state.isOffline);
  const deviceCount = useAppStore(state => selectActiveDevices(state).length);
  // A join can exhaust the invite, a removal voids it, and reconnecting makes it available again.
  const queryKey = ['invite', { deviceCount, isOffline }];
  const addReceivedAt = invite => ({ ...invite, receivedAt: clock.now() });

  const query = useQuery({
    queryKey,
    queryFn: () => invites.getOrCreateInvite().then(addReceivedAt),
    enabled: isParentMode,
    placeholderData: keepPreviousData,
  });
  const renewal = useSubmission({
    mutationFn: () => invites.createInvite(),
    onSuccess: invite => queryClient.setQueryData(queryKey, addReceivedAt(invite)),
  });

  return { query, renewal };
}
