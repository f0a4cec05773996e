import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../../components/common/FormTextField';
import { KindField } from '../../../components/KindField';
import { PointsField } from '../../../components/PointsField';
import { MAX_TITLE_LENGTH } from '../../../config/limits';
import { createTextRules } from '../../../utils/validation';

const REASON_RULES = createTextRules({
  maxLength: MAX_TITLE_LENGTH,
  requiredMessage: 'Enter a reason.',
});
const REASON_PLACEHOLDERS = { deposit: 'What went well?', fee: 'What happened?' };

export function OneOffFields({ control }) {
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <KindField control={control} />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder={REASON_PLACEHOLDERS[kind]}
        rules={REASON_RULES}
        characterLimit={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <PointsField control={control} isSigned />
    </>
  );
}
