import { useAppStore } from '../../hooks/useAppStore';
import { useQueuedWrite } from '../../hooks/useQueuedWrite';
import { useServices } from '../../hooks/useServices';
import { selectAllCards, selectAllRewards } from '../../store/selectors/catalog';
import { selectAllChildren } from '../../store/selectors/children';
import { suggestAvatar } from '../../utils/childForms';
import { normalizeText } from '../../utils/text';
import { createStarterPlan } from './createStarterPlan';

/**
 * @param {object} selection
 * @param {object} selection.pack One of STARTER_PACKS.
 * @param {object} [selection.child] Omitted when the pack is for a new child.
 * @param {object} [selection.unnamedSibling] The first child, who is named along with a new one.
 * @param {string[]} selection.excludedTitles
 * @param {(summary: {childName: string, cards: object[], rewards: object[]}) => void} onAdded
 * @returns {object} The plans for `cards` and `rewards`, and `addPack` with its `isSaving` and
 *   `error`. `addPack` takes the form's values, and also selects the child on this device.
 */
export function useStarterPack(selection, onAdded) {
  const { child, unnamedSibling } = selection;
  const { catalog, children, preferences, platformAdapters } = useServices();
  const { runWrite, isSaving, error } = useQueuedWrite();
  const allChildren = useAppStore(selectAllChildren);
  const familyCards = useAppStore(selectAllCards);
  const familyRewards = useAppStore(selectAllRewards);
  const cards = createStarterPlan('cards', familyCards, { ...selection, allChildren });
  const rewards = createStarterPlan('rewards', familyRewards, { ...selection, allChildren });

  async function savePack({ name, firstChildName }) {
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

    // Ops that are queued together share one file write, so a failure adds nothing.
    await Promise.all([
      ...childWrites.map(children.saveChild),
      ...cards.createWrites(childId).map(catalog.saveCard),
      ...rewards.createWrites(childId).map(catalog.saveReward),
    ]);
    await preferences.update({ selectedChildId: childId });
    onAdded({ childName, cards: cards.acceptedItems, rewards: rewards.acceptedItems });
  }

  return { cards, rewards, addPack: values => runWrite(() => savePack(values)), isSaving, error };
}
