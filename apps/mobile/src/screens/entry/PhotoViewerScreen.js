import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { sizes, spacing } from '../../../styles';
import { Panel } from '../../components/common/Panel';
import { MediaButton } from '../../components/MediaButton';
import { MediaLabel } from '../../components/MediaLabel';
import { MediaScreen } from '../../components/MediaScreen';
import { useLayout } from '../../hooks/useLayout';
import { useMediaLoadState } from '../../hooks/useMediaLoadState';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useTheme } from '../../hooks/useTheme';
import { EvidenceLoadFailure } from './EvidenceLoadFailure';

const ZOOM_FACTOR = 2;
const MAX_SCALE = 4;

export function PhotoViewerScreen({ navigation, route }) {
  const { mediaId, title } = route.params;
  const { colors } = useTheme();
  const { width, height } = useLayout();
  const zoomRef = useRef(null);
  const [aspectRatio, setAspectRatio] = useState(null);
  const source = useMediaSource(mediaId, 'content');
  const { hasFailed, handleError, retryLoad } = useMediaLoadState(source);

  function multiplyScale(factor) {
    zoomRef.current.zoom(zoomRef.current.getState().scale * factor);
  }

  const header = (
    <>
      <MediaButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      <MediaLabel role="heading">{title}</MediaLabel>
      <View style={styles.headerSpacer} />
    </>
  );
  const footer = (
    <View style={styles.zoomButtons}>
      <MediaButton icon="remove" label="Zoom out" onPress={() => multiplyScale(1 / ZOOM_FACTOR)} />
      <MediaButton icon="add" label="Zoom in" onPress={() => multiplyScale(ZOOM_FACTOR)} />
    </View>
  );

  if (hasFailed) {
    return (
      <MediaScreen header={header}>
        <View style={styles.failure}>
          <Panel isPadded={false} style={styles.failurePanel}>
            <EvidenceLoadFailure type="photo" onRetry={retryLoad} />
          </Panel>
        </View>
      </MediaScreen>
    );
  }

  return (
    <MediaScreen header={header} footer={footer}>
      {!aspectRatio && <ActivityIndicator color={colors.onMedia} style={StyleSheet.absoluteFill} />}
      <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
        <Image
          accessible
          accessibilityLabel={`Full photo of ${title}`}
          source={source}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={event => setAspectRatio(event.source.width / event.source.height)}
          onError={handleError}
          style={fitContainer(aspectRatio ?? 1, { width, height })}
        />
      </ResumableZoom>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  headerSpacer: { width: sizes.touchTarget },
  zoomButtons: { flexDirection: 'row', alignSelf: 'center', gap: spacing.base },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.base },
  failurePanel: { width: '100%', maxWidth: sizes.sheetMaxWidth },
});
