import chunk from 'lodash/chunk';
import { useMemo } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useClock';
import { selectChildCards } from '../../../store/selectors/catalog';
import { isCardScheduled } from '../../../utils/cardLimits';
import { groupItemsByKind } from '../../../utils/catalogItems';
import { useHomeLayout } from '../useHomeLayout';
import { CardRow } from './CardRow';
import { CardSectionHeading } from './CardSectionHeading';
import { EvidenceHint } from './EvidenceHint';
import { NoCardsState, NoCardsTodayState } from './NoCardsState';
import { UnscheduledCardsNote } from './UnscheduledCardsNote';

function createSectionItems(cards, rowProps) {
  return groupItemsByKind(cards).flatMap(({ title, items }, sectionIndex) => [
    {
      type: 'cardHeading',
      id: title,
      Component: CardSectionHeading,
      props: { title, isLarge: rowProps.isLarge, hasAddPointsLink: sectionIndex === 0 },
    },
    ...chunk(items, rowProps.columnCount).map((rowCards, rowIndex) => ({
      type: 'cardRow',
      id: `${title}:${rowIndex}`,
      Component: CardRow,
      props: { cards: rowCards, ...rowProps },
    })),
  ]);
}

function createCardItems({ cards, isHintDismissed, ...rowProps }) {
  if (cards.length === 0) return [{ type: 'noCards', Component: NoCardsState }];
  const scheduledCards = cards.filter(card => isCardScheduled(card, rowProps.day));
  if (scheduledCards.length === 0) return [{ type: 'noCardsToday', Component: NoCardsTodayState }];

  const items = createSectionItems(scheduledCards, rowProps);
  const cardCount = cards.length - scheduledCards.length;
  if (cardCount > 0) {
    items.push({ type: 'unscheduledCards', Component: UnscheduledCardsNote, props: { cardCount } });
  }
  if (!isHintDismissed) items.push({ type: 'evidenceHint', Component: EvidenceHint });
  return items;
}

/**
 * @param {string} childId The selected child.
 * @returns {import('../listItems').ListItem[]} The grid of today's cards, or an empty state.
 */
export function useCardItems(childId) {
  const cards = useAppStore(selectChildCards);
  const isHintDismissed = useAppStore(state => state.preferences.isEvidenceHintDismissed);
  const day = useToday();
  const { columnCount, hasLargeTiles: isLarge } = useHomeLayout();

  return useMemo(
    () => createCardItems({ cards, isHintDismissed, childId, day, columnCount, isLarge }),
    [cards, childId, columnCount, day, isHintDismissed, isLarge]
  );
}
