import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { SidePanel } from './SidePanel';

/**
 * The `preview` of an `EditorScreen`. `children` repeat the form's values, so screen readers skip
 * them. `caption` shows only in the side pane.
 */
export function DraftPreview({ caption, children }) {
  const { isWide } = useLayout();

  return isWide ? (
    <SidePanel title="Preview" message={caption}>
      {children}
    </SidePanel>
  ) : (
    <View aria-hidden style={styles.inline}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center' },
});
