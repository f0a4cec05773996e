import { useLayout } from '../../hooks/useLayout';
import { IconBadge } from '../common/IconBadge';
import { Sheet } from '../common/Sheet';
import { SheetHeading } from '../common/SheetHeading';
import { PinEntry } from './PinEntry';

const TITLE = 'Enter parent PIN';

/**
 * `reason` completes the title. `children` go below the keypad.
 * The owner closes the sheet once `onSubmit(pin)` resolves.
 */
export function PinSheet({ reason, onSubmit, onClose, children, ...sheetProps }) {
  const { isShort } = useLayout();

  return (
    <Sheet label={TITLE} onClose={onClose} {...sheetProps}>
      <SheetHeading
        illustration={!isShort && <IconBadge name="lock-closed" size={56} />}
        title={TITLE}
        message={reason}
      />
      <PinEntry onSubmit={onSubmit} onCancel={onClose} />
      {children}
    </Sheet>
  );
}
