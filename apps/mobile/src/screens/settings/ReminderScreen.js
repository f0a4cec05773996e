import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { IconBadge } from '../../components/common/IconBadge';
import { InlineMessage } from '../../components/common/InlineMessage';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { NotificationPreview } from './NotificationPreview';
import { ReminderTimePicker } from './ReminderTimePicker';
import { REMINDER_CONTENT, useReminder } from './useReminder';

export function ReminderScreen() {
  const { device } = useServices().platformAdapters;
  const { reminder, canSetTime, isPermissionDenied, error, setEnabled, setTime } = useReminder();

  return (
    <Screen title="Reminder">
      <NotificationPreview {...REMINDER_CONTENT} />
      <ListGroup footnote="Only this device is reminded, and it needs no connection.">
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
            message="Notifications are off for Kudojar. Allow them in this device's settings, then switch the reminder on."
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
