import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useMediaLoadState } from '../../hooks/useMediaLoadState';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { EvidenceNotice } from './EvidenceNotice';

/** The video player, or the photo as a button that opens the photo viewer. */
export function EvidenceViewer({ mediaId, type, title }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const { PlayerView } = useServices().platformAdapters.videoPlayer;
  const source = useMediaSource(mediaId, 'content');
  const { hasFailed, handleError, retryLoad } = useMediaLoadState(source);

  if (hasFailed) return <LoadFailure type={type} onRetry={retryLoad} />;

  if (type === 'video') {
    const label = `Video of ${title}`;
    return (
      <PlayerView
        source={source}
        label={label}
        onError={handleError}
        style={[styles.video, { aspectRatio: isTablet ? 4 / 3 : 1 }]}
      />
    );
  }

  return (
    <Pressable
      role="button"
      aria-label="Open the full photo"
      onPress={() => navigation.navigate('PhotoViewer', { mediaId, title })}
      style={({ pressed }) => [styles.photo, pressed && styles.pressed]}
    >
      <ActivityIndicator color={colors.link} />
      <Image
        accessibilityLabel={`Photo of ${title}`}
        source={source}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.expandMark}>
        <Icon name="expand" size={18} color="onMedia" />
      </View>
    </Pressable>
  );
}

function LoadFailure({ type, onRetry }) {
  const isOffline = useAppStore(state => state.isOffline);

  return isOffline ? (
    <EvidenceNotice
      icon="cloud-offline"
      title="Needs connection"
      message={`The ${type} opens when you're back online.`}
    />
  ) : (
    <EvidenceNotice icon="alert-circle" title={`Couldn't open the ${type}`}>
      <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />
    </EvidenceNotice>
  );
}

const useStyles = createStylesHook(colors => ({
  video: { width: '100%', backgroundColor: colors.mediaBackground },
  photo: { aspectRatio: 4 / 3, justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  pressed: { opacity: 0.85 },
  expandMark: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
