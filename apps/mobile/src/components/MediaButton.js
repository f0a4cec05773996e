import { createStylesHook } from '../hooks/useTheme';
import { IconButton } from './common/IconButton';

/** An `IconButton` that stays legible over any picture. */
export function MediaButton(props) {
  const styles = useStyles();
  return <IconButton color="onMedia" size={24} style={styles.button} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  button: {
    borderWidth: 1,
    borderColor: colors.primaryOverlay,
    backgroundColor: colors.mediaOverlay,
  },
}));
