import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { InvalidCredentialsSheet } from './InvalidCredentialsSheet';
import { RejectedOpsSheet } from './RejectedOpsSheet';

/** The sync problems that interrupt any screen. Mount it once. */
export function SyncNotices() {
  const hasInvalidCredentials = useAppStore(state => state.hasInvalidCredentials);
  const [isDismissed, setIsDismissed] = useState(false);

  return (
    <>
      <RejectedOpsSheet />
      <InvalidCredentialsSheet
        isVisible={hasInvalidCredentials && !isDismissed}
        onClose={() => setIsDismissed(true)}
      />
    </>
  );
}
