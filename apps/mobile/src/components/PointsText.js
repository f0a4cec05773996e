import { entryKindColors } from '../../styles';
import { formatSignedPoints } from '../utils/points';
import { AppText } from './common/AppText';

function getPointsColor(points, kind) {
  if (points === 0) return 'textMuted';
  if (kind) return entryKindColors[kind].color;
  return points > 0 ? 'deposit' : 'fee';
}

/** Signed `points`, coloured by the entry `kind`, or by their sign without one. */
export function PointsText({ points, kind, variant = 'titleSmall', ...props }) {
  return (
    <AppText variant={variant} weight="bold" color={getPointsColor(points, kind)} {...props}>
      {formatSignedPoints(points)}
    </AppText>
  );
}
