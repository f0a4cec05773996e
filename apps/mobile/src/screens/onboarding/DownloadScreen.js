import { useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { StartOverSheet } from '../../components/sync/StartOverSheet';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { JarBadge } from './JarBadge';

/** Shown outside any navigator, from the moment credentials exist until the first pull ends. */
export function DownloadScreen() {
  const { sync } = useServices();
  const progress = useAppStore(state => state.downloadProgress);
  const errorCode = useAppStore(state => state.pullErrorCode);
  const [isStartOverVisible, setIsStartOverVisible] = useState(false);
  const retry = useSubmission({ mutationFn: () => sync.refresh() });

  return (
    <Screen>
      <EmptyState
        illustration={<JarBadge fillRatio={progress} />}
        title={errorCode ? 'Download paused' : "Fetching your family's jar…"}
        message={
          errorCode ? 'Kudojar keeps trying.' : 'If you close the app, this carries on next time.'
        }
      >
        <ProgressBar label="Download progress" progress={progress} />
        <AppText aria-hidden variant="detail" weight="medium" color="textMuted" align="center">
          {Math.round(progress * 100)}%
        </AppText>
        {errorCode && (
          <>
            <ErrorMessage error={{ code: errorCode }} />
            <Button label="Try again" onPress={retry.submit} />
            <Button
              label="Start over"
              variant="dangerText"
              onPress={() => setIsStartOverVisible(true)}
            />
          </>
        )}
      </EmptyState>
      <StartOverSheet isVisible={isStartOverVisible} onClose={() => setIsStartOverVisible(false)} />
    </Screen>
  );
}
