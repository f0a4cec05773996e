import xor from 'lodash/xor';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ChildNameField } from '../../components/ChildNameField';
import { Button } from '../../components/common/Button';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { InlineMessage } from '../../components/common/InlineMessage';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { FirstChildNameField } from '../../components/FirstChildNameField';
import { JarWithItems } from '../../components/JarWithItems';
import { SidePanel } from '../../components/SidePanel';
import { STARTER_PACKS } from '../../config/starterPacks';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { selectAllChildren } from '../../store/selectors/children';
import { createChildNameRules } from '../../utils/childForms';
import { formatItemCounts, isOfferAvailable } from '../../utils/starterPack';
import { AgeGroupPicker } from './AgeGroupPicker';
import { OfferChecklist } from './OfferChecklist';
import { RecipientPicker } from './RecipientPicker';
import { useStarterPack } from './useStarterPack';

const TITLE = 'Starter cards';
const DEFAULT_PACK = STARTER_PACKS[1];

/** An `initialChildId` of null starts with a new child. */
export function StarterPackForm({ initialChildId, onAdded }) {
  const { isWide } = useLayout();
  const allChildren = useAppStore(selectAllChildren);
  const [childId, setChildId] = useState(initialChildId);
  const [pack, setPack] = useState(DEFAULT_PACK);
  const [excludedTitles, setExcludedTitles] = useState([]);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '', firstChildName: '' },
  });
  const child = allChildren.find(({ id }) => id === childId);
  const siblings = allChildren.filter(other => other !== child);
  const unnamedSibling = child ? undefined : siblings.find(({ name }) => !name);
  const { cards, rewards, addPack, isSaving, error } = useStarterPack(
    { pack, child, unnamedSibling, excludedTitles },
    onAdded
  );

  if (isSaving) {
    return (
      <Screen title={TITLE}>
        <LoadingState message="Adding…" />
      </Screen>
    );
  }

  const limitMessage = cards.limitMessage ?? rewards.limitMessage;
  const countsText = formatItemCounts(cards.acceptedItems.length, rewards.acceptedItems.length);
  const toggleTitle = title => setExcludedTitles(titles => xor(titles, [title]));

  const sidePanel = isWide && (
    <SidePanel title={`Ideas for ages ${pack.ageRange}`} message="You can change them later.">
      <JarWithItems items={pack.cards} />
    </SidePanel>
  );

  const footer = (
    <>
      <ErrorMessage error={error} />
      <InlineMessage variant="error" message={limitMessage} />
      <Button
        label={`Add ${countsText || (child ? 'cards' : 'child')}`}
        disabled={Boolean(limitMessage || (child && !countsText))}
        onPress={handleSubmit(addPack)}
      />
    </>
  );

  return (
    <>
      <Screen title={TITLE} aside={sidePanel} footer={footer}>
        {allChildren.some(({ name }) => name) && (
          <RecipientPicker childId={childId} onChange={setChildId} />
        )}
        <AgeGroupPicker selectedPack={pack} onSelect={setPack} />
        {!child?.name && (
          <ChildNameField
            control={control}
            label={siblings.length > 0 ? 'Their name' : 'Their name (optional)'}
            rules={createChildNameRules(siblings)}
          />
        )}
        {unnamedSibling && <FirstChildNameField control={control} child={unnamedSibling} />}
        <OfferChecklist
          title="Cards: untick what doesn't fit"
          plan={cards}
          onToggle={toggleTitle}
        />
        <OfferChecklist title="Rewards to save for" plan={rewards} onToggle={toggleTitle} />
        {![...cards.offers, ...rewards.offers].some(isOfferAvailable) && (
          <EmptyState
            icon="checkmark-done"
            title="You have all of these"
            message="Try another age group for more ideas."
          />
        )}
      </Screen>
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </>
  );
}
