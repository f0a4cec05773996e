import { CatalogList } from './CatalogList';
import { REWARD_TYPE } from './catalogTypes';

export function RewardListScreen() {
  return <CatalogList type={REWARD_TYPE} />;
}
