import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { Icon } from '../../components/common/Icon';
import { FittedPhoto } from '../../components/FittedPhoto';
import { useLayout } from '../../hooks/useLayout';
import { useMediaLoadState } from '../../hooks/useMediaLoadState';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { EvidenceLoadFailure } from './EvidenceLoadFailure';

/** The video player, or the photo as a button that opens the photo viewer. */
export function EvidenceViewer({ mediaId, type, title }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const { PlayerView } = useServices().platformAdapters.videoPlayer;
  const source = useMediaSource(mediaId, 'content');
  const thumbnailSource = useMediaSource(mediaId, 'thumbnail');
  const { hasFailed, handleError, retryLoad } = useMediaLoadState(source);

  if (hasFailed) return <EvidenceLoadFailure type={type} onRetry={retryLoad} />;

  if (type === 'video') {
    return (
      <PlayerView
        source={source}
        label={`Video of ${title}`}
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
      <FittedPhoto
        accessibilityLabel={`Photo of ${title}`}
        source={source}
        thumbnailSource={thumbnailSource}
        onError={handleError}
      >
        <ActivityIndicator color={colors.link} />
      </FittedPhoto>
      <View style={styles.expandMark}>
        <Icon name="expand" size={18} color="onMedia" />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  video: { width: '100%', backgroundColor: colors.mediaBackground },
  photo: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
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
