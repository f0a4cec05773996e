import { useLayout } from '../../hooks/useLayout';
import { IconBadge } from '../common/IconBadge';
import { Sheet } from '../common/Sheet';
import { SheetHeading } from '../common/SheetHeading';
import { PinEntry } from './PinEntry';

const TITLE = 'Enter parent PIN';

/**
 * `reason` completes the title; `heading` replaces both. `children` go below the keypad.
 * The owner closes the sheet once `onSubmit(pin)` resolves.
 */
export function PinSheet({ reason, heading, onSubmit, onClose, children, ...sheetProps }) {
  const { isShort } = useLayout();

  return (
    <Sheet label={TITLE} onClose={onClose} {...sheetProps}>
      {heading ?? (
        <SheetHeading
          illustration={!isShort && <IconBadge name="lock-closed" size={56} />}
          title={TITLE}
          message={reason}
        />
      )}
      <PinEntry onSubmit={onSubmit} onCancel={onClose} />
      {children}
    </Sheet>
  );
}
