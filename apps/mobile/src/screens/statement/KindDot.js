import { View } from 'react-native';

import { radii } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';

/** Each entry `kind` has its own shape, so colour is never the only signal. */
export function KindDot({ kind }) {
  const styles = useStyles();
  return <View style={styles[kind]} />;
}

const useStyles = createStylesHook(colors => ({
  deposit: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.deposit },
  fee: { width: 7, height: 7, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.fee },
  redemption: {
    width: 6,
    height: 6,
    marginHorizontal: 1,
    backgroundColor: colors.redemption,
    transform: [{ rotate: '45deg' }],
  },
  correction: { width: 6, height: 3, borderRadius: 1, backgroundColor: colors.link },
}));
