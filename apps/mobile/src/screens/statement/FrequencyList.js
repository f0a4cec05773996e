import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ItemIcon } from '../../components/ItemIcon';
import { useLayout } from '../../hooks/useLayout';
import { addMonths, formatMonth } from '../../utils/months';
import { formatCount, formatNumber } from '../../utils/points';
import { EmptyListRow } from './EmptyListRow';

function describeChange({ count, previousCount }, previousMonthName) {
  if (previousCount === null) return null;
  if (count === previousCount) return `Same as in ${previousMonthName}`;
  const difference = formatNumber(Math.abs(count - previousCount));
  return `${difference} ${count > previousCount ? 'more' : 'fewer'} than in ${previousMonthName}`;
}

/** `sources` is the result of `getMostFrequent` for the deposits or fees of `month`. */
export function FrequencyList({ kind, sources, month, isCurrentMonth }) {
  const { hasLargeText } = useLayout();
  const title = `Most frequent ${kind}s`;
  const previousMonthName = formatMonth(addMonths(month, -1), 'MMMM');

  if (sources.length === 0) {
    return (
      <ListGroup title={title}>
        <EmptyListRow
          icon={kind === 'fee' ? 'sunny' : 'leaf'}
          title={`No ${kind}s in ${formatMonth(month, 'MMMM')}`}
        />
      </ListGroup>
    );
  }

  const hasComparison = sources.some(source => source.previousCount !== null);

  return (
    <ListGroup
      title={title}
      footnote={
        isCurrentMonth && hasComparison && `Compared with the same days of ${previousMonthName}.`
      }
    >
      {sources.map(source => {
        const change = describeChange(source, previousMonthName);
        const labelParts = [source.title, formatCount(source.count, 'time'), change];
        return (
          <ListRow
            key={source.key}
            role="group"
            aria-label={labelParts.filter(Boolean).join(', ')}
            leading={!hasLargeText && <ItemIcon icon={source.icon} kind={kind} />}
            title={source.title}
            subtitle={change}
            trailing={<AppText variant="titleSmall">×{formatNumber(source.count)}</AppText>}
          />
        );
      })}
    </ListGroup>
  );
}
