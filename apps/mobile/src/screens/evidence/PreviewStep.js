import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { Screen } from '../../components/common/Screen';
import { FittedPhoto } from '../../components/FittedPhoto';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { SkipButton } from './SkipButton';

export function PreviewStep({ capture, children }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { evidence, isCapturing } = capture;

  const footer = (
    <>
      <ErrorMessage error={capture.error} />
      <View style={styles.choices}>
        <Button
          label="Retake"
          icon={!hasLargeText && 'refresh'}
          variant="secondary"
          isLoading={isCapturing}
          style={styles.choice}
          onPress={() => capture.startCapture(evidence.type)}
        />
        <Button
          label={`Use ${evidence.type}`}
          icon={!hasLargeText && 'checkmark'}
          disabled={isCapturing}
          style={styles.choice}
          onPress={capture.logWithEvidence}
        />
      </View>
      <SkipButton capture={capture} />
    </>
  );

  return (
    <Screen title="Add evidence" footer={footer}>
      {children}
      <View style={styles.preview}>
        <EvidencePreview evidence={evidence} />
      </View>
    </Screen>
  );
}

function EvidencePreview({ evidence }) {
  const { mediaFiles, videoPlayer } = useServices().platformAdapters;
  const source = { uri: mediaFiles.getUri(evidence.fileNames.content) };

  if (evidence.type === 'video') {
    return (
      <videoPlayer.PlayerView
        source={source}
        label="Video preview"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <FittedPhoto
      accessible
      accessibilityLabel="Photo preview"
      source={source}
      thumbnailSource={{ uri: mediaFiles.getUri(evidence.fileNames.thumbnail) }}
      cachePolicy="none"
    />
  );
}

const useStyles = createStylesHook(colors => ({
  preview: {
    flexGrow: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.mediaBackground,
  },
  choices: { flexDirection: 'row', gap: spacing.md },
  choice: { flex: 1, paddingHorizontal: spacing.sm },
}));
