import { MAX_CARD_COUNT, MAX_REWARD_COUNT } from '../../config/limits';
import { STARTER_PACKS } from '../../config/starterPacks';
import { selectAllCards, selectAllRewards } from '../../store/selectors/catalog';
import {
  createCardFormValues,
  createRewardFormValues,
  parseCardFormValues,
  parseRewardFormValues,
} from '../../utils/catalogForms';

// Cards and rewards share their list and editor. A catalog type holds what differs between them.

export const CARD_TYPE = {
  noun: 'card',
  listTitle: 'Cards',
  tabName: 'Home',
  exampleItems: STARTER_PACKS[0].cards,
  emptyMessage: 'Deposits add points for good habits. Fees take a few away.',
  maxCount: MAX_CARD_COUNT,
  selectItems: selectAllCards,
  createFormValues: createCardFormValues,
  parseFormValues: parseCardFormValues,
  openEditor: (navigation, cardId) => navigation.navigate('CardEditor', { cardId }),
  getActions: ({ catalog }) => ({
    saveItem: catalog.saveCard,
    deleteItem: catalog.deleteCard,
    reorderItems: catalog.reorderCards,
  }),
};

export const REWARD_TYPE = {
  noun: 'reward',
  listTitle: 'Rewards',
  tabName: 'Rewards',
  exampleItems: STARTER_PACKS[1].rewards,
  emptyMessage: 'Anything worth saving for, from a small treat to a day out.',
  maxCount: MAX_REWARD_COUNT,
  selectItems: selectAllRewards,
  createFormValues: createRewardFormValues,
  parseFormValues: parseRewardFormValues,
  openEditor: (navigation, rewardId) => navigation.navigate('RewardEditor', { rewardId }),
  getActions: ({ catalog }) => ({
    saveItem: catalog.saveReward,
    deleteItem: catalog.deleteReward,
    reorderItems: catalog.reorderRewards,
  }),
};
