import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { Button } from '../common/Button';
import { ErrorMessage } from '../common/ErrorMessage';
import { IconBadge } from '../common/IconBadge';
import { Sheet } from '../common/Sheet';
import { SheetHeading } from '../common/SheetHeading';
import { StartOverSheet } from './StartOverSheet';

const TITLE = "This device can't sync";

/** It can be closed, so that the statement can be exported before starting over. */
export function InvalidCredentialsSheet({ isVisible, onClose }) {
  const { sync } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useSubmission({
    mutationFn: () => sync.refresh(),
    onSuccess: () => sync.retryNow(),
  });

  function resetState() {
    retry.reset();
    setIsConfirming(false);
  }

  const footer = (
    <>
      <ErrorMessage error={retry.error} />
      <Button label="Try again" onPress={retry.submit} />
      <Button label="Start over" variant="secondary" onPress={() => setIsConfirming(true)} />
      <Button label="Not now" variant="text" onPress={onClose} />
    </>
  );

  return (
    <>
      <Sheet
        label={TITLE}
        isVisible={isVisible}
        onClose={onClose}
        onHidden={resetState}
        footer={footer}
      >
        <SheetHeading
          illustration={<IconBadge name="sync" size={56} />}
          title={TITLE}
          message="What's saved here is safe. The family may have been deleted, or the server has a problem."
        />
      </Sheet>
      <StartOverSheet
        isVisible={isVisible && isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
