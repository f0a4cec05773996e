import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { Button } from '../../components/common/Button';
import { InlineMessage } from '../../components/common/InlineMessage';
import { useAppStore } from '../../hooks/useAppStore';
import { selectCurrentDevice } from '../../store/selectors/family';
import { formatCount, formatMissingPoints, getMissingPoints } from '../../utils/points';
import { isOwnRequest } from '../../utils/rewards';
import { RequestPanel } from './RequestPanel';

export function PendingRequest({ request, onApprove, onDecline, onCancel }) {
  const { child, reward } = request;
  const device = useAppStore(selectCurrentDevice);
  // Cancelling needs no PIN, so a sibling's device does not offer it.
  const canCancel = isOwnRequest(request, device);
  const missingPoints = getMissingPoints(reward, child.balance);
  const messageParts = [child.name, formatCount(reward.cost, 'point')];

  const cancelButton = (
    <Button
      label="Cancel"
      aria-label={`Cancel request for ${reward.title}`}
      variant="text"
      isCompact
      onPress={onCancel}
    />
  );

  return (
    <RequestPanel
      reward={reward}
      message={messageParts.filter(Boolean).join(' · ')}
      accessory={canCancel && cancelButton}
    >
      {missingPoints > 0 && <InlineMessage message={formatMissingPoints(missingPoints)} />}
      <View style={styles.actions}>
        <Button
          label="Decline"
          aria-label={`Decline ${reward.title}`}
          variant="secondary"
          isCompact
          onPress={onDecline}
          style={styles.action}
        />
        <Button
          label="Approve"
          aria-label={`Approve ${reward.title}`}
          isCompact
          disabled={missingPoints > 0}
          onPress={onApprove}
          style={styles.action}
        />
      </View>
    </RequestPanel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
