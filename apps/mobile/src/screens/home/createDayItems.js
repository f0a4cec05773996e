import { groupEntriesByDay } from '../../utils/settlementReview';
import { DayHeading } from './DayHeading';

/**
 * @param {{entries: object[], today: string}} log
 * @param {(dayEntries: object[], day: string) => import('./listItems').ListItem[]} createRowItems
 * @returns {import('./listItems').ListItem[]} Each day's rows, with `isFirst` and `isLast` props,
 *   under its date. Today needs no date when it comes first.
 */
export function createDayItems({ entries, today }, createRowItems) {
  return groupEntriesByDay(entries).flatMap(({ day, entries: dayEntries }, dayIndex) => {
    const rowItems = createRowItems(dayEntries, day).map((item, index, { length }) => ({
      ...item,
      props: { ...item.props, isFirst: index === 0, isLast: index === length - 1 },
    }));
    const headingItem = {
      type: 'dayHeading',
      id: dayEntries[0].id,
      Component: DayHeading,
      props: { day, today, isFirst: dayIndex === 0 },
    };
    return dayIndex === 0 && day === today ? rowItems : [headingItem, ...rowItems];
  });
}
