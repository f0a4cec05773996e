import { maxFontScales } from '../../../styles';
import { AppText } from '../common/AppText';

export function PinErrorText(props) {
  return (
    <AppText
      variant="detail"
      weight="medium"
      color="fee"
      align="center"
      maxFontSizeMultiplier={maxFontScales.compact}
      {...props}
    />
  );
}
