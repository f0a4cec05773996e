import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScales, typography } from '../../styles';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './common/AppText';

const SINGLE_LINE_VARIANTS = ['titleLarge', 'title'];
const AVERAGE_CHARACTER_WIDTH_EM = 0.53;

/** Uses the largest variant that fits beside the header actions; the smallest one can wrap. */
export function TabTitle({ title = '' }) {
  const fontScale = Math.min(useLayout().fontScale, maxFontScales.tabTitle);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const titleWidthEm = title.length * AVERAGE_CHARACTER_WIDTH_EM;
  const singleLineVariant = SINGLE_LINE_VARIANTS.find(
    variant => titleWidthEm * typography[variant].fontSize * fontScale <= availableWidth
  );

  // `adjustsFontSizeToFit` only corrects the estimate. React Native 0.86 ignores
  // `minimumFontScale`, so it would shrink a long title to as little as 4 dp.
  return (
    <AppText
      role="heading"
      variant={singleLineVariant ?? 'titleSmall'}
      numberOfLines={singleLineVariant ? 1 : 2}
      adjustsFontSizeToFit={Boolean(singleLineVariant)}
      maxFontSizeMultiplier={maxFontScales.tabTitle}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0 },
});
