import { ScrollView, StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../styles';
import { useColumnStyle } from '../hooks/useColumnStyle';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './common/AppText';
import { ScreenBackground } from './common/ScreenBackground';
import { SyncBanner } from './sync/SyncBanner';

const MIN_TITLE_SCALE = 0.75;

/**
 * The frame of a tab: a large title, `headerActions`, the offline banner and a scrolling column.
 * On a tablet the column is centred, unless `isFullWidth` is set.
 * With `isScrollable={false}` the children fill the screen and bring their own list and gutters.
 */
export function TabScreen({
  title,
  headerActions,
  isFullWidth = false,
  isScrollable = true,
  children,
}) {
  const { gutter } = useLayout();
  const columnStyle = useColumnStyle();
  const gutterStyle = { paddingHorizontal: gutter };

  return (
    <ScreenBackground>
      <View style={gutterStyle}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={MIN_TITLE_SCALE}
            maxFontSizeMultiplier={maxFontScales.tabTitle}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerActions}
        </View>
        <SyncBanner />
      </View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.content, isFullWidth ? gutterStyle : columnStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.base, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
