import { Image } from 'expo-image';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../styles';
import { useEvidence } from '../hooks/useEvidence';
import { useMediaLoadState } from '../hooks/useMediaLoadState';
import { useMediaSource } from '../hooks/useMediaSource';
import { useServices } from '../hooks/useServices';
import { createStylesHook } from '../hooks/useTheme';
import { getMediaName, isEvidenceViewable } from '../utils/evidence';
import { Icon } from './common/Icon';
import { ProgressRing } from './ProgressRing';

const STATUS_LABELS = {
  ready: 'thumbnail',
  queued: 'waiting to upload',
  uploading: 'uploading',
  failed: 'not uploaded, tap to retry',
  waiting: 'on its way',
  unavailable: 'not uploaded',
};
const PLACEHOLDER_ICONS = { waiting: 'hourglass-outline', unavailable: 'cloud-offline-outline' };

/** Sits inside a row's button. A screen reader reaches the retry through Entry detail. */
export function EvidenceThumbnail({ entry }) {
  const styles = useStyles();
  const { media } = useServices();
  const { status, type, progress } = useEvidence(entry);
  const frameProps = {
    role: 'img',
    'aria-label': `${getMediaName(type)} ${STATUS_LABELS[status]}`,
    style: styles.frame,
  };

  const content = isEvidenceViewable(status) ? (
    <>
      <ThumbnailImage mediaId={entry.mediaId} type={type} />
      <StatusMark status={status} type={type} progress={progress} />
    </>
  ) : (
    <Icon name={PLACEHOLDER_ICONS[status]} size={20} color="textMuted" />
  );

  if (status !== 'failed') return <View {...frameProps}>{content}</View>;
  return (
    <Pressable {...frameProps} onPress={() => media.retryUpload(entry.mediaId)}>
      {content}
    </Pressable>
  );
}

function ThumbnailImage({ mediaId, type }) {
  const source = useMediaSource(mediaId, 'thumbnail');
  const { hasFailed, handleError } = useMediaLoadState(source);
  if (hasFailed) {
    return type === 'photo' && <Icon name="image-outline" size={20} color="textMuted" />;
  }

  return (
    <Image
      source={source}
      recyclingKey={mediaId}
      cachePolicy="memory-disk"
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function StatusMark({ status, type, progress }) {
  const styles = useStyles();

  if (status === 'ready') {
    return (
      type === 'video' && (
        <View style={styles.videoMark}>
          <Icon name="play" size={12} color="onMedia" />
        </View>
      )
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {status === 'queued' && <Icon name="cloud-upload-outline" size={20} color="onMedia" />}
      {status === 'uploading' && <ProgressRing progress={progress} size={24} />}
      {status === 'failed' && (
        <View style={styles.retryMark}>
          <Icon name="refresh" size={18} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const useStyles = createStylesHook(colors => ({
  frame: {
    ...centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  overlay: { ...centered, backgroundColor: colors.mediaOverlay },
  videoMark: {
    ...centered,
    width: 24,
    height: 24,
    paddingLeft: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
  retryMark: {
    ...centered,
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
