import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { IconBadge } from '../../components/common/IconBadge';
import { InlineMessage } from '../../components/common/InlineMessage';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { NotificationPreview } from './NotificationPreview';
import { ReminderTimePicker } from './ReminderTimePicker';
import { REMINDER_CONTENT, useReminder } from './useReminder';

export function ReminderScreen() {
  const { device } = useServices().platformAdapters;
  const { reminder, canSetTime, isPermissionDenied, error, setEnabled, setTime } = useReminder();
  const { isShort, hasLargeText } = useLayout();
  // Without room, the preview would push the result of pressing the switch out of view.
  const hasPreview = !(isShort && hasLargeText);

  return (
    <Screen title="Reminder">
      {hasPreview && <NotificationPreview {...REMINDER_CONTENT} />}
      <ListGroup footnote="Only this device is reminded, even offline.">
        <SwitchRow
          title="Evening reminder"
          leading={<IconBadge name="notifications" />}
          value={reminder.isEnabled}
          onValueChange={setEnabled}
        />
      </ListGroup>
      <ErrorMessage error={error} />
      {isPermissionDenied && (
        <>
          <InlineMessage
            variant="error"
            icon="notifications-off"
            message="Notifications are off for Kudojar. Allow them in the device settings."
          />
          <Button
            label="Open device settings"
            variant="secondary"
            onPress={() => device.openSystemSettings()}
          />
        </>
      )}
      {canSetTime && <ReminderTimePicker time={reminder.time} onChange={setTime} />}
    </Screen>
  );
}
