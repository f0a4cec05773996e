import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useAppStore } from '../../../hooks/useAppStore';
import { EmptySettlement } from './EmptySettlement';
import { ReviewActions, SettlementReview } from './SettlementReview';
import { SettlementSuccess, SuccessActions } from './SettlementSuccess';
import { useRecoverySuggestion } from './useRecoverySuggestion';
import { useSettlement } from './useSettlement';

/** Opens when it mounts. The owner unmounts it in `onHidden`, so each review starts afresh. */
export function SettlementSheet({ onSuccess, onHidden }) {
  const [isVisible, setIsVisible] = useState(true);
  const lastSettledAt = useAppStore(state => state.data.family?.lastSettledAt);
  const [initialLastSettledAt] = useState(lastSettledAt);
  const recoverySuggestion = useRecoverySuggestion();

  const settlement = useSettlement({
    onSuccess() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      recoverySuggestion.suggestIfDue();
      onSuccess();
    },
  });

  function closeSheet() {
    // The parent must see the outcome of a request that has been sent.
    if (!settlement.isPending) {
      setIsVisible(false);
    }
  }

  const sheetProps = { label: 'Balance Settlement', isVisible, onClose: closeSheet, onHidden };

  if (settlement.isSuccess) {
    return (
      <Sheet {...sheetProps} footer={<SuccessActions onClose={closeSheet} />}>
        <SettlementSuccess
          summary={settlement.summary}
          hasRecoverySuggestion={recoverySuggestion.isSuggested}
          onClose={closeSheet}
        />
      </Sheet>
    );
  }

  if (settlement.summary.entryCount === 0) {
    const code = lastSettledAt === initialLastSettledAt ? 'nothing_to_settle' : 'already_settled';
    return (
      <Sheet {...sheetProps} footer={<Button label="Done" onPress={closeSheet} />}>
        <EmptySettlement code={code} />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      footer={<ReviewActions settlement={settlement} onClose={closeSheet} />}
    >
      <SettlementReview summary={settlement.summary} onRemove={settlement.removeEntry} />
    </Sheet>
  );
}
