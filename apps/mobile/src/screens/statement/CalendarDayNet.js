import { maxFontScales, typography } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { useLayout } from '../../hooks/useLayout';
import { formatSignedPoints } from '../../utils/points';

// The narrowest day is 44 dp wide, with a 2 dp border on each side.
const MAX_TEXT_WIDTH = 40;
// The width of a Roboto Bold digit, relative to the font size. Signs and separators are narrower.
const CHARACTER_WIDTH_RATIO = 0.58;

/** A day's `net`, at the largest size that shows every digit. */
export function CalendarDayNet({ net }) {
  const { fontScale } = useLayout();
  const text = formatSignedPoints(net);
  const scale = Math.min(fontScale, maxFontScales.compact);
  const maxFontSize = MAX_TEXT_WIDTH / (text.length * CHARACTER_WIDTH_RATIO);
  const style = {
    fontSize: Math.min(typography.caption.fontSize * scale, maxFontSize),
    lineHeight: typography.caption.lineHeight * scale,
  };

  return (
    <AppText weight="bold" color="textMuted" allowFontScaling={false} style={style}>
      {text}
    </AppText>
  );
}
