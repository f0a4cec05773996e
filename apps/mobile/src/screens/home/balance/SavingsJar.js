import { View } from 'react-native';

import { Jar } from '../../../components/Jar';
import { getJarCapacity } from '../../../utils/savings';
import { useIncreaseCount } from '../useIncreaseCount';
import { FallingCoins } from './FallingCoins';
import { useChildRewards } from './useChildRewards';

/** A child's jar. Coins fall in whenever `balance` grows. Give each child's jar its own `key`. */
export function SavingsJar({ child, width, balance = child.balance, unsettledNet = 0 }) {
  const capacity = getJarCapacity(child, useChildRewards(child.id));
  const increaseCount = useIncreaseCount(balance, child.balance);

  return (
    <View>
      <Jar
        width={width}
        initialFillRatio={child.balance / capacity}
        fillRatio={balance / capacity}
        pendingFillRatio={(balance + unsettledNet) / capacity}
      />
      {increaseCount > 0 && <FallingCoins key={increaseCount} jarWidth={width} />}
    </View>
  );
}
