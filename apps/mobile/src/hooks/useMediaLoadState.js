import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/**
 * A failure is forgotten when `source` changes or the connection returns, so the load is repeated.
 *
 * @param {{uri: string}} source
 * @returns {{hasFailed: boolean, handleError: () => void, retryLoad: () => void}}
 */
export function useMediaLoadState(source) {
  const { store } = useServices();
  const [failedSource, setFailedSource] = useState(null);
  const hasFailed = failedSource === source;

  useEffect(() => {
    if (!hasFailed) return undefined;
    return store.subscribe((state, previousState) => {
      if (previousState.isOffline && !state.isOffline) setFailedSource(null);
    });
  }, [hasFailed, store]);

  return {
    hasFailed,
    handleError: () => setFailedSource(source),
    retryLoad: () => setFailedSource(null),
  };
}
