import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount, formatNumber } from '../../utils/points';
import { summarizeRejectedOps } from '../../utils/rejectedOps';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { Sheet } from '../common/Sheet';
import { SheetHeading } from '../common/SheetHeading';

/** One message for every change that the server has refused since the last was dismissed. */
export function RejectedOpsSheet() {
  const { sync } = useServices();
  const rejectedOps = useAppStore(state => state.rejectedOps);
  const dismissal = useMutation({ mutationFn: () => sync.dismissRejectedOps() });
  const dismissOps = () => dismissal.mutate(rejectedOps);
  const isVisible = rejectedOps.length > 0;
  // The dismissed ops stay on the sheet while it slides away.
  const shownOps = isVisible ? rejectedOps : (dismissal.variables ?? []);
  const title = `${formatCount(shownOps.length, 'change')} didn't go through`;

  return (
    <Sheet
      label={title}
      isVisible={isVisible}
      onClose={dismissOps}
      footer={<Button label="Got it" onPress={dismissOps} />}
    >
      <SheetHeading
        illustration={<IconBadge name="alert-circle" size={56} />}
        title={title}
        message="Nothing else is affected."
      />
      <RejectedOpList rejectedOps={shownOps} />
    </Sheet>
  );
}

function RejectedOpList({ rejectedOps }) {
  const styles = useStyles();
  const data = useAppStore(state => state.data);

  return (
    <View style={styles.list}>
      {summarizeRejectedOps(rejectedOps, data).map(({ key, change, reason, count }) => (
        <View key={key} accessible style={styles.item}>
          <AppText weight="medium">
            {count > 1 ? `${change} ×${formatNumber(count)}` : change}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {reason}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { gap: spacing.sm },
  item: {
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
