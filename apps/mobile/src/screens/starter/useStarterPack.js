import { useState } from 'react';

import { MAX_CARD_COUNT, MAX_REWARD_COUNT } from '../../config/limits';
import { STARTER_PACKS } from '../../config/starterPacks';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectAllCards, selectAllRewards } from '../../store/selectors/catalog';
import { selectAllChildren } from '../../store/selectors/children';
import { suggestAvatar } from '../../utils/childForms';
import {
  createAgeRestrictionWrites,
  createOffers,
  createOfferWrite,
  getAcceptedOffers,
} from '../../utils/starterPack';
import { normalizeText } from '../../utils/text';

/** Plans the cards or the rewards of `pack`; `key` says which. */
function createPlan({ key, familyItems, maxCount }, { pack, child, excludedTitles, allChildren }) {
  const offers = createOffers(pack[key], familyItems, child?.id);
  const acceptedOffers = getAcceptedOffers(offers, excludedTitles);
  const newCount = acceptedOffers.filter(offer => offer.status === 'new').length;

  function createWrites(childId) {
    const hasSiblings = !child || allChildren.length > 1;
    const writes = acceptedOffers.map(offer => createOfferWrite(offer, { childId, hasSiblings }));
    if (child) return writes;

    return writes.concat(
      createAgeRestrictionWrites({
        familyItems,
        allStarterItems: STARTER_PACKS.flatMap(anyPack => anyPack[key]),
        packItems: pack[key],
        siblingIds: allChildren.map(sibling => sibling.id),
      })
    );
  }

  return {
    offers,
    acceptedItems: acceptedOffers.map(offer => offer.item),
    limitMessage:
      familyItems.length + newCount > maxCount
        ? `A family can have up to ${maxCount} ${key}. Untick a few.`
        : null,
    createWrites,
  };
}

/**
 * @param {object} selection
 * @param {(typeof STARTER_PACKS)[number]} selection.pack
 * @param {object} [selection.child] Omitted when the pack is for a new child.
 * @param {object} [selection.unnamedSibling] The first child, who is named along with a new one.
 * @param {string[]} selection.excludedTitles
 * @param {(summary: {childName: string, cards: object[], rewards: object[]}) => void} onAdded
 * @returns {object} The plans for `cards` and `rewards`, and `addPack` with its `isSaving` and
 *   `error`. `addPack` takes the form's values, and also selects the child on this device.
 */
export function useStarterPack({ unnamedSibling, ...selection }, onAdded) {
  const { catalog, children, preferences, platformAdapters } = useServices();
  const allChildren = useAppStore(selectAllChildren);
  const [saveState, setSaveState] = useState({ isSaving: false, error: null });
  const { child } = selection;
  const cards = createPlan(
    { key: 'cards', familyItems: useAppStore(selectAllCards), maxCount: MAX_CARD_COUNT },
    { ...selection, allChildren }
  );
  const rewards = createPlan(
    { key: 'rewards', familyItems: useAppStore(selectAllRewards), maxCount: MAX_REWARD_COUNT },
    { ...selection, allChildren }
  );

  async function addPack({ name, firstChildName }) {
    const childId = child?.id ?? platformAdapters.crypto.createUuid();
    const childName = child?.name || normalizeText(name);
    const childWrites = [
      unnamedSibling && { id: unnamedSibling.id, name: normalizeText(firstChildName) },
      childName !== child?.name && {
        ...(child ?? suggestAvatar(allChildren)),
        id: childId,
        name: childName,
      },
    ].filter(Boolean);

    setSaveState({ isSaving: true, error: null });
    try {
      // Ops that are queued together share one file write, so a failure adds nothing.
      await Promise.all([
        ...childWrites.map(children.saveChild),
        ...cards.createWrites(childId).map(catalog.saveCard),
        ...rewards.createWrites(childId).map(catalog.saveReward),
        preferences.update({ selectedChildId: childId }),
      ]);
      onAdded({ childName, cards: cards.acceptedItems, rewards: rewards.acceptedItems });
    } catch (error) {
      setSaveState({ isSaving: false, error });
    }
  }

  return { cards, rewards, addPack, ...saveState };
}
