import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/**
 * Shows the whole photo inside its parent, which must clip it. The blurred thumbnail fills the space
 * that the photo's shape leaves. `children` lie between the two; other props go to the photo.
 */
export function FittedPhoto({ thumbnailSource, cachePolicy, children, ...photoProps }) {
  return (
    <>
      <Image
        aria-hidden
        source={thumbnailSource}
        blurRadius={24}
        cachePolicy={cachePolicy}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {children}
      <Image
        contentFit="contain"
        cachePolicy={cachePolicy}
        style={StyleSheet.absoluteFill}
        {...photoProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.6, transform: [{ scale: 1.3 }] },
});
