import xor from 'lodash/xor';
import { useState } from 'react';

import { useToday } from '../../../hooks/useClock';
import { useLocaleSettings } from '../../../hooks/useLocaleSettings';
import { groupRepeatedEntries } from '../../../utils/settlementReview';
import { createDayItems } from '../createDayItems';
import { LIST_ITEM_PROPS } from '../listItems';
import { ChildHeading } from './ChildHeading';
import { ReviewRow } from './ReviewRow';
import { SheetList } from './SheetList';
import { useOverLimitEntryIds } from './useOverLimitEntryIds';

/** The entries by child and day, with identical entries collapsed into one row. */
export function ReviewList({ childSummaries, hasChildHeadings, header, onRemove }) {
  const today = useToday();
  const { timeFormat } = useLocaleSettings();
  const overLimitEntryIds = useOverLimitEntryIds();
  const [expandedGroupIds, setExpandedGroupIds] = useState([]);

  function createRowItem(id, rowProps) {
    const props = { overLimitEntryIds, timeFormat, onRemove, ...rowProps };
    return { type: 'reviewRow', id, Component: ReviewRow, props };
  }

  function createGroupItems(groupId, entries) {
    const isExpanded = entries.length > 1 && expandedGroupIds.includes(groupId);
    const onToggle = () => setExpandedGroupIds(groupIds => xor(groupIds, [groupId]));
    const nestedEntries = isExpanded ? entries : [];
    return [
      createRowItem(groupId, { entries, isExpanded, onToggle }),
      ...nestedEntries.map(entry => createRowItem(entry.id, { entries: [entry], isNested: true })),
    ];
  }

  function createChildItems({ child, entries, net }, index) {
    const dayItems = createDayItems({ entries, today }, (dayEntries, day) =>
      Object.entries(groupRepeatedEntries(dayEntries)).flatMap(([key, groupEntries]) =>
        createGroupItems(`${child.id}:${day}:${key}`, groupEntries)
      )
    );
    const props = { child, net, isFirst: index === 0 };
    const headingItem = { type: 'childHeading', id: child.id, Component: ChildHeading, props };
    return hasChildHeadings ? [headingItem, ...dayItems] : dayItems;
  }

  const items = childSummaries.flatMap(createChildItems);
  return <SheetList {...LIST_ITEM_PROPS} data={items} ListHeaderComponent={header} />;
}
