import { useMemo } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useClock';
import { useLocaleSettings } from '../../../hooks/useLocaleSettings';
import { selectUnsettledEntries } from '../../../store/selectors/entries';
import { createDayItems } from '../createDayItems';
import { EmptyLog } from './EmptyLog';
import { LogHeading } from './LogHeading';
import { LogRow } from './LogRow';
import { useUndoEntry } from './useUndoEntry';

function createLogItems({ entries, today, timeFormat, onSettle, onUndo }) {
  const hasEntries = entries.length > 0;
  const heading = { type: 'logHeading', Component: LogHeading, props: { hasEntries, onSettle } };
  if (!hasEntries) return [heading, { type: 'emptyLog', Component: EmptyLog }];

  function createRowItem(entry) {
    return {
      type: 'logRow',
      id: entry.id,
      Component: LogRow,
      props: { entry, timeFormat, onUndo },
    };
  }
  return [
    heading,
    ...createDayItems({ entries, today }, dayEntries => dayEntries.map(createRowItem)),
  ];
}

/**
 * @param {() => void} onSettle
 * @returns {import('../listItems').ListItem[]} Today's Log, with every child's entries.
 */
export function useLogItems(onSettle) {
  const entries = useAppStore(selectUnsettledEntries);
  const today = useToday();
  const { timeFormat } = useLocaleSettings();
  const onUndo = useUndoEntry();

  return useMemo(
    () => createLogItems({ entries, today, timeFormat, onSettle, onUndo }),
    [entries, onSettle, onUndo, timeFormat, today]
  );
}
