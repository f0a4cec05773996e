import { CatalogItemRow } from '../../components/CatalogItemRow';
import { ListGroup } from '../../components/common/ListGroup';
import { SelectionMark } from '../../components/common/SelectionMark';
import { formatItemRestrictions } from '../../utils/catalogItems';
import { isOfferAvailable } from '../../utils/starterPack';

/** Offers that the child already has are named in the footnote, and cannot be ticked. */
export function OfferChecklist({ title, plan: { offers, acceptedItems }, onToggle }) {
  const availableOffers = offers.filter(isOfferAvailable);
  const existingTitles = offers
    .filter(offer => !isOfferAvailable(offer))
    .map(({ item }) => item.title);
  if (availableOffers.length === 0) return null;

  return (
    <ListGroup
      title={title}
      footnote={existingTitles.length > 0 && `You already have: ${existingTitles.join(', ')}.`}
    >
      {availableOffers.map(({ item }) => {
        const isChecked = acceptedItems.includes(item);
        return (
          <CatalogItemRow
            key={item.title}
            role="checkbox"
            aria-checked={isChecked}
            item={item}
            subtitle={formatItemRestrictions(item)}
            indicator={<SelectionMark isSelected={isChecked} />}
            onPress={() => onToggle(item.title)}
          />
        );
      })}
    </ListGroup>
  );
}
