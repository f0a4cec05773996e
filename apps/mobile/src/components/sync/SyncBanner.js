import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { selectWaitingChangeCount } from '../../store/selectors/sync';
import { formatCount } from '../../utils/points';
import { Banner } from './Banner';
import { InvalidCredentialsSheet } from './InvalidCredentialsSheet';

const STORAGE_ERROR_MESSAGE = 'Not syncing — free up some space';

/** Shows while the device cannot sync. It brings its own bottom margin. */
export function SyncBanner() {
  const hasInvalidCredentials = useAppStore(state => state.hasInvalidCredentials);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (isSheetVisible && !hasInvalidCredentials) setIsSheetVisible(false);

  // The sheet stays mounted without the banner, so that it has closed before the next one opens.
  return (
    <>
      <CurrentBanner onFixCredentials={() => setIsSheetVisible(true)} />
      <InvalidCredentialsSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function CurrentBanner({ onFixCredentials }) {
  const isOffline = useAppStore(state => state.isOffline);
  const hasInvalidCredentials = useAppStore(state => state.hasInvalidCredentials);
  const hasStorageError = useAppStore(state => state.pullErrorCode === 'storage_failed');

  if (hasInvalidCredentials) {
    return (
      <Banner
        isError
        icon="alert-circle"
        message="Not syncing — tap to fix"
        onPress={onFixCredentials}
      />
    );
  }
  if (hasStorageError) {
    return (
      <Banner
        isError
        icon="alert-circle"
        message={STORAGE_ERROR_MESSAGE}
        announcement={STORAGE_ERROR_MESSAGE}
      />
    );
  }
  return isOffline ? <OfflineBanner /> : null;
}

function OfflineBanner() {
  const changeCount = useAppStore(selectWaitingChangeCount);
  const detail =
    changeCount > 0 ? `${formatCount(changeCount, 'change')} waiting` : 'you can keep logging';

  return <Banner icon="cloud-offline" message={`Offline — ${detail}`} announcement="Offline" />;
}
