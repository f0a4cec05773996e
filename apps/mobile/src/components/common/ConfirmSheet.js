import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';
import { IconBadge } from './IconBadge';
import { Sheet } from './Sheet';
import { SheetHeading } from './SheetHeading';

const DESTRUCTIVE_BADGE_COLORS = { color: 'fee', tint: 'feeTint' };

/** `message` names the consequence. The owner closes the sheet, or passes the `error` to show. */
export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const badgeColors = isDestructive ? DESTRUCTIVE_BADGE_COLORS : {};

  const footer = (
    <>
      <ErrorMessage error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        disabled={isConfirmDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={onClose} />
    </>
  );

  return (
    <Sheet label={title} onClose={onClose} footer={footer} {...sheetProps}>
      <SheetHeading
        illustration={icon && <IconBadge name={icon} size={56} {...badgeColors} />}
        title={title}
        message={message}
      />
      {children}
    </Sheet>
  );
}
