import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { Screen } from '../../components/common/Screen';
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
      <View style={[styles.choices, !hasLargeText && styles.row]}>
        <Button
          label="Retake"
          icon="refresh"
          variant="secondary"
          isLoading={isCapturing}
          style={styles.choice}
          onPress={() => capture.startCapture(evidence.type)}
        />
        <Button
          label={`Use ${evidence.type}`}
          icon="checkmark"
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
  const styles = useStyles();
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

  // The blurred thumbnail fills the space that the photo's shape leaves.
  return (
    <>
      <Image
        aria-hidden
        source={{ uri: mediaFiles.getUri(evidence.fileNames.thumbnail) }}
        blurRadius={24}
        cachePolicy="none"
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Image
        accessible
        accessibilityLabel="Photo preview"
        source={source}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </>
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
  backdrop: { opacity: 0.6, transform: [{ scale: 1.3 }] },
  choices: { gap: spacing.md },
  row: { flexDirection: 'row' },
  choice: { flexGrow: 1 },
}));
