import { useQuery } from '@tanstack/react-query';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectMonthStatement } from '../../store/selectors/statement';

/**
 * Loads `month` into the store, where sync keeps it current.
 *
 * @param {string} month
 * @returns {{totals: object, days: object, isLoaded: boolean, isError: boolean,
 *   retryLoad: () => Promise<unknown>}} `totals` and `days` are the selected child's.
 */
export function useMonthStatement(month) {
  const { history } = useServices();
  const isLoaded = useAppStore(state => month in state.loadedMonths);
  const statement = useAppStore(state => selectMonthStatement(state, month));
  const { isError, refetch } = useQuery({
    queryKey: ['statementMonth', month],
    queryFn: () => history.loadMonth(month),
    enabled: !isLoaded,
  });

  return { ...statement, isLoaded, isError: isError && !isLoaded, retryLoad: refetch };
}
