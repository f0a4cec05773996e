import { CatalogList } from './CatalogList';
import { CARD_TYPE } from './catalogTypes';

export function CardListScreen() {
  return <CatalogList type={CARD_TYPE} />;
}
