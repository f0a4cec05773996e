import { IconField } from '../../components/iconPicker/IconField';
import { PointsField } from '../../components/PointsField';
import { MAX_REWARD_COST } from '../../config/limits';
import { REWARD_EMOJI } from '../../config/suggestedEmoji';
import { CatalogEditor } from './CatalogEditor';
import { REWARD_TYPE } from './catalogTypes';
import { ChildIdsField } from './ChildIdsField';
import { RewardPreview } from './RewardPreview';
import { TitleField } from './TitleField';

const COST_PRESETS = [50, 100, 250];

function RewardFields({ control }) {
  return (
    <>
      <TitleField control={control} placeholder="Name the treat" />
      <PointsField
        control={control}
        name="cost"
        label="Cost"
        maximum={MAX_REWARD_COST}
        presets={COST_PRESETS}
      />
      <IconField control={control} suggestedEmoji={REWARD_EMOJI} />
      <ChildIdsField control={control} />
    </>
  );
}

export function RewardEditorScreen({ route }) {
  return (
    <CatalogEditor
      type={REWARD_TYPE}
      itemId={route.params?.rewardId}
      Preview={RewardPreview}
      Fields={RewardFields}
    />
  );
}
