import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { radii, spacing } from '../../../../styles';
import { IconBadge } from '../../../components/common/IconBadge';
import { ListRow } from '../../../components/common/ListRow';
import { PrimaryGradient } from '../../../components/common/PrimaryGradient';
import { SheetHeading } from '../../../components/common/SheetHeading';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';
import { selectHasSiblings } from '../../../store/selectors/children';
import { formatCount } from '../../../utils/points';
import { SettledBalance } from './SettledBalance';

const TITLE = 'All settled';

export function SettlementSuccess({ summary, hasRecoverySuggestion, onClose }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isShort } = useLayout();
  const hasSiblings = useAppStore(selectHasSiblings);
  const { entryCount, childSummaries } = summary;
  useAnnouncement(TITLE);

  function openRecoveryCode() {
    onClose();
    navigation.navigate('RecoveryCode');
  }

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
      {hasRecoverySuggestion && (
        <View style={styles.suggestion}>
          <ListRow
            leading={<IconBadge name="key" size={42} />}
            title="Make a recovery code"
            subtitle="A spare key. Keep it on paper, not on this phone."
            onPress={openRecoveryCode}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  balances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.xl,
    columnGap: spacing.sm,
    paddingTop: 28,
    paddingBottom: spacing.base,
    paddingHorizontal: spacing.sm,
  },
  suggestion: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
}));
