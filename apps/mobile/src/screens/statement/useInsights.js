import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAppStore } from '../../hooks/useAppStore';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { useServices } from '../../hooks/useServices';
import { readInsights } from '../../services/readInsights';
import { selectSelectedChild } from '../../store/selectors/children';
import { selectUnsettledEntries } from '../../store/selectors/entries';

/**
 * @param {{month: string, today: string}} options
 * @returns {import('@tanstack/react-query').UseQueryResult} The selected child's insights, with
 *   the `month` that they are for: the previous result stays until the next one is ready.
 */
export function useInsights({ month, today }) {
  const services = useServices();
  const { firstWeekdayIndex } = useLocaleSettings();
  const child = useAppStore(selectSelectedChild);
  const unsettledCount = useAppStore(state => selectUnsettledEntries(state).length);
  const options = { month, today, firstWeekdayIndex };

  return useQuery({
    // Every tap, settlement and correction changes `unsettledCount` or the child's balance.
    queryKey: ['insights', options, child, unsettledCount],
    queryFn: async () => ({ month, ...(await readInsights(services, options)) }),
    placeholderData: keepPreviousData,
  });
}
