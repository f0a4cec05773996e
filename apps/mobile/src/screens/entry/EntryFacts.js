import { maxFontScales } from '../../../styles';
import { ChildAvatar } from '../../components/ChildAvatar';
import { AppText } from '../../components/common/AppText';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { DeviceIcon } from '../../components/DeviceIcon';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { selectHasSiblings } from '../../store/selectors/children';
import { getChildName } from '../../utils/children';
import { formatDay, formatEntryTime, getEntryDay } from '../../utils/dates';

export function EntryFacts({ entry, month }) {
  const today = useToday();
  const { hasLargeText } = useLayout();
  const { timeFormat } = useLocaleSettings();
  const hasSiblings = useAppStore(selectHasSiblings);
  const child = useAppStore(state => state.data.children[entry.childId]);
  const device = useAppStore(state => state.data.devices[entry.deviceId]);
  const isOwnEntry = useAppStore(state => state.deviceId === entry.deviceId);
  const sequence = useAppStore(
    state => state.loadedMonths[month]?.settlements[entry.settlementId]?.sequence
  );

  return (
    <ListGroup>
      <ListRow
        leading={!hasLargeText && <IconBadge name="calendar" />}
        title={formatDay(getEntryDay(entry), today)}
        subtitle={formatEntryTime(entry, timeFormat)}
      />
      {(hasSiblings || Boolean(child.name)) && (
        <ListRow
          leading={!hasLargeText && <ChildAvatar child={child} size={36} />}
          title={`For ${getChildName(child)}`}
        />
      )}
      <ListRow
        leading={!hasLargeText && <DeviceIcon device={device} size={36} />}
        title={`Logged on ${device.label}`}
        subtitle={isOwnEntry && 'This device'}
      />
      {entry.settlementId && (
        <ListRow
          leading={!hasLargeText && <IconBadge name="receipt" />}
          title={sequence ? `Settlement ${sequence}` : 'Settlement'}
        >
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {entry.settlementId}
          </AppText>
        </ListRow>
      )}
    </ListGroup>
  );
}
