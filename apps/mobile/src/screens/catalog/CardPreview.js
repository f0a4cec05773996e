import { useWatch } from 'react-hook-form';

import { CardTile } from '../../components/CardTile';
import { DraftPreview } from '../../components/DraftPreview';
import { MAX_CARD_POINTS } from '../../config/limits';
import { useLayout } from '../../hooks/useLayout';
import { parseCardFormValues } from '../../utils/catalogForms';

const PHONE_TILE_WIDTH = 124;
const TABLET_TILE_WIDTH = 176;
const MAX_TILE_WIDTH = 264;

export function CardPreview({ control }) {
  const { fontScale, isTablet, isVeryShort } = useLayout();
  const { title, points, ...card } = parseCardFormValues(useWatch({ control }));
  const isLarge = isTablet && !isVeryShort;
  const width = (isLarge ? TABLET_TILE_WIDTH : PHONE_TILE_WIDTH) * Math.max(1, fontScale);

  return (
    <DraftPreview caption="How the card looks on Home.">
      <CardTile
        card={{
          ...card,
          title: title || 'Your card',
          points: Math.min(points ?? 0, MAX_CARD_POINTS),
        }}
        isLarge={isLarge}
        style={{ width: Math.min(width, MAX_TILE_WIDTH) }}
      />
    </DraftPreview>
  );
}
