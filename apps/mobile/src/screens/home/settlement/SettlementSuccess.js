import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../../styles';
import { PrimaryGradient } from '../../../components/common/PrimaryGradient';
import { SheetHeading } from '../../../components/common/SheetHeading';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { selectHasSiblings } from '../../../store/selectors/children';
import { formatCount } from '../../../utils/points';
import { SettledBalance } from './SettledBalance';

const TITLE = 'All settled';

export function SettlementSuccess({ summary }) {
  const { isShort } = useLayout();
  const hasSiblings = useAppStore(selectHasSiblings);
  const { entryCount, childSummaries } = summary;
  useAnnouncement(TITLE);

  return (
    <>
      <SheetHeading
        title={TITLE}
        message={`${formatCount(entryCount, 'entry', 'entries')} moved to the statement.`}
      />
      <View style={styles.balances}>
        <PrimaryGradient borderRadius={radii.panel} />
        {childSummaries.map(({ child, net }) => (
          <SettledBalance
            key={child.id}
            child={child}
            net={net}
            hasName={hasSiblings || child.archived}
            isLarge={childSummaries.length === 1 && !isShort}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  balances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.xl,
    columnGap: spacing.sm,
    paddingTop: 28,
    paddingBottom: spacing.base,
    paddingHorizontal: spacing.base,
  },
});
