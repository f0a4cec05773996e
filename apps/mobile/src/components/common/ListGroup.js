import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from './AppText';
import { ListCell } from './ListCell';
import { Panel } from './Panel';
import { SectionLabel } from './SectionLabel';

/** A short list: each child is a row. */
export function ListGroup({ title, footnote, children }) {
  const rows = Children.toArray(children);

  return (
    <View>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Panel isPadded={false}>
        {rows.map((row, index) => (
          <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
            {row}
          </ListCell>
        ))}
      </Panel>
      {footnote && (
        <AppText variant="detail" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
