import { useController } from 'react-hook-form';

import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { SwitchRow } from '../../components/common/SwitchRow';

export function FeesNeedPinField({ control }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'feesNeedPin' });

  return (
    <ListGroup footnote="Only a parent can then log a fee on this device. Deposits still take one tap.">
      <SwitchRow
        title="Fees need the PIN"
        leading={<IconBadge name="lock-closed" size={40} />}
        value={value}
        onValueChange={onChange}
      />
    </ListGroup>
  );
}
