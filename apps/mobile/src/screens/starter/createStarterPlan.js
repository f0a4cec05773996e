import { MAX_CARD_COUNT, MAX_REWARD_COUNT } from '../../config/limits';
import { STARTER_PACKS } from '../../config/starterPacks';
import {
  createAgeRestrictionWrites,
  createOffers,
  createOfferWrite,
  getAcceptedOffers,
} from '../../utils/starterPack';

const MAX_ITEM_COUNTS = { cards: MAX_CARD_COUNT, rewards: MAX_REWARD_COUNT };

/**
 * @param {'cards' | 'rewards'} tableName
 * @param {object[]} familyItems The family's rows of `tableName`.
 * @param {object} selection That of `useStarterPack`, with `allChildren`.
 * @returns {{offers: object[], acceptedItems: object[], limitMessage: string | null,
 *   createWrites: (childId: string) => object[]}}
 */
export function createStarterPlan(tableName, familyItems, selection) {
  const { pack, child, excludedTitles, allChildren } = selection;
  const maxCount = MAX_ITEM_COUNTS[tableName];
  const offers = createOffers(pack[tableName], familyItems, child?.id);
  const acceptedOffers = getAcceptedOffers(offers, excludedTitles);
  const newCount = acceptedOffers.filter(offer => offer.status === 'new').length;

  function createWrites(childId) {
    const hasSiblings = !child || allChildren.length > 1;
    const writes = acceptedOffers.map(offer => createOfferWrite(offer, { childId, hasSiblings }));
    if (child) return writes;

    return writes.concat(
      createAgeRestrictionWrites({
        familyItems,
        allStarterItems: STARTER_PACKS.flatMap(anyPack => anyPack[tableName]),
        packItems: pack[tableName],
        siblingIds: allChildren.map(sibling => sibling.id),
      })
    );
  }

  return {
    offers,
    acceptedItems: acceptedOffers.map(offer => offer.item),
    limitMessage:
      familyItems.length + newCount > maxCount
        ? `A family can have up to ${maxCount} ${tableName}. Untick a few.`
        : null,
    createWrites,
  };
}
