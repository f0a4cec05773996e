import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../styles';
import { Button } from '../../../components/common/Button';
import { RepeatTapGuard } from '../../../components/common/RepeatTapGuard';
import { Sheet } from '../../../components/common/Sheet';
import { REPEAT_TAP_WINDOW_MS } from '../../../config/gestures';
import { useCooldown } from '../../../hooks/useCooldown';
import { DeleteEvidenceSheet } from '../DeleteEvidenceSheet';
import { EmptySettlement } from './EmptySettlement';
import { RecoverySuggestion } from './RecoverySuggestion';
import { ReviewActions } from './ReviewActions';
import { SettlementReview } from './SettlementReview';
import { SettlementSuccess } from './SettlementSuccess';
import { SuccessActions } from './SuccessActions';
import { useRecoverySuggestion } from './useRecoverySuggestion';
import { useSettlement } from './useSettlement';

/** Opens when it mounts. The owner unmounts it in `onHidden`, so each review starts with new state. */
export function SettlementSheet({ onSuccess, onHidden }) {
  const [isVisible, setIsVisible] = useState(true);
  const [evidenceEntry, setEvidenceEntry] = useState(null);
  const repeatTapWindow = useCooldown(REPEAT_TAP_WINDOW_MS);
  const recoverySuggestion = useRecoverySuggestion();

  const settlement = useSettlement({
    onSuccess() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      recoverySuggestion.suggestIfDue();
      onSuccess();
    },
  });
  const { step, summary } = settlement;

  function closeSheet() {
    // The parent must see the outcome of a request that has been sent.
    if (!settlement.isPending) setIsVisible(false);
  }

  function requestRemoval(entry, event) {
    // A removal moves the next entry's button under the finger.
    if (repeatTapWindow.isActive(event)) return;
    repeatTapWindow.start(event);
    if (entry.mediaId) {
      setEvidenceEntry(entry);
    } else {
      settlement.removeEntry(entry);
    }
  }

  const footers = {
    review: <ReviewActions settlement={settlement} onClose={closeSheet} />,
    empty: <Button label="Done" onPress={closeSheet} />,
    success: <SuccessActions onClose={closeSheet} />,
  };
  // The key restarts the guard whenever another button replaces the previous one.
  const footer = (
    <RepeatTapGuard key={`${step}:${settlement.newEntryCount > 0}`} style={styles.footer}>
      {footers[step]}
    </RepeatTapGuard>
  );

  return (
    <>
      <Sheet
        label="Balance Settlement"
        isVisible={isVisible}
        isScrollable={step !== 'review'}
        footer={footer}
        onClose={closeSheet}
        onHidden={onHidden}
      >
        {step === 'review' && <SettlementReview summary={summary} onRemove={requestRemoval} />}
        {step === 'empty' && <EmptySettlement code={settlement.emptyLogCode} />}
        {step === 'success' && <SettlementSuccess summary={summary} />}
        {step === 'success' && recoverySuggestion.isSuggested && (
          <RecoverySuggestion onNavigate={closeSheet} />
        )}
      </Sheet>
      <DeleteEvidenceSheet
        isVisible={evidenceEntry !== null}
        onConfirm={() => settlement.removeEntry(evidenceEntry)}
        onClose={() => setEvidenceEntry(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
