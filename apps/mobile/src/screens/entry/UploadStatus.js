import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { InlineMessage } from '../../components/common/InlineMessage';
import { ProgressBar } from '../../components/common/ProgressBar';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../utils/errorMessages';

/** The state of an upload from this device. */
export function UploadStatus({ mediaId, progress, errorCode }) {
  const { media } = useServices();
  const isOffline = useAppStore(state => state.isOffline);

  if (errorCode) {
    const cause = getErrorMessage({ code: errorCode });
    return (
      <View style={styles.container}>
        <InlineMessage variant="error" message={`${cause} The points still count.`} />
        <Button
          label="Retry upload"
          icon="refresh"
          isCompact
          onPress={() => media.retryUpload(mediaId)}
        />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {isOffline ? (
        <InlineMessage
          icon="cloud-offline"
          message="Saved on this device. It uploads when you're back online."
        />
      ) : (
        <>
          <AppText variant="detail" color="textMuted">
            Sending to your family…
          </AppText>
          <ProgressBar label="Upload" progress={progress ?? 0} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.base },
});
