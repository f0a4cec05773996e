import { useController } from 'react-hook-form';

import { entryKindColors } from '../../styles';
import { SegmentedControl } from './common/SegmentedControl';

const KIND_OPTIONS = [
  { value: 'deposit', label: 'Deposit', ...entryKindColors.deposit },
  { value: 'fee', label: 'Fee', ...entryKindColors.fee },
];

/** The react-hook-form field `kind`: 'deposit' or 'fee'. A change revalidates `points`. */
export function KindField({ control }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'kind', rules: { deps: ['points'] } });

  return <SegmentedControl label="Type" options={KIND_OPTIONS} value={value} onChange={onChange} />;
}
