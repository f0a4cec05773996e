import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { MediaButton, MediaScreen } from '../../components/MediaScreen';
import { useLayout } from '../../hooks/useLayout';
import { useMediaLoadState } from '../../hooks/useMediaLoadState';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useTheme } from '../../hooks/useTheme';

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

  const header = <MediaButton icon="close" label="Close" onPress={() => navigation.goBack()} />;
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
          <AppText color="onMedia">Couldn&apos;t open the photo</AppText>
          <Button label="Try again" onPress={retryLoad} />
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
  zoomButtons: { flexDirection: 'row', alignSelf: 'center', gap: spacing.base },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.base },
});
