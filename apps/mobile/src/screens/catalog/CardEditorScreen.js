import { IconField } from '../../components/iconPicker/IconField';
import { KindField } from '../../components/KindField';
import { PointsField } from '../../components/PointsField';
import { CARD_EMOJI } from '../../config/suggestedEmoji';
import { CardPreview } from './CardPreview';
import { CatalogEditor } from './CatalogEditor';
import { CARD_TYPE } from './catalogTypes';
import { ChildIdsField } from './ChildIdsField';
import { ScheduleFields } from './ScheduleFields';
import { TitleField } from './TitleField';

function CardFields({ control }) {
  return (
    <>
      <KindField control={control} />
      <TitleField control={control} placeholder="Name the habit" />
      <PointsField control={control} isSigned />
      <IconField control={control} suggestedEmoji={CARD_EMOJI} />
      <ChildIdsField control={control} />
      <ScheduleFields control={control} />
    </>
  );
}

export function CardEditorScreen({ route }) {
  return (
    <CatalogEditor
      type={CARD_TYPE}
      itemId={route.params?.cardId}
      Preview={CardPreview}
      Fields={CardFields}
    />
  );
}
