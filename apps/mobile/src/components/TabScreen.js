import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles';
import { useColumnStyle } from '../hooks/useColumnStyle';
import { useLayout } from '../hooks/useLayout';
import { ScreenBackground } from './common/ScreenBackground';
import { SyncBanner } from './sync/SyncBanner';
import { TabTitle } from './TabTitle';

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
          <TabTitle title={title} />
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
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.base, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
