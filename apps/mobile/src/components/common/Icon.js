import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../hooks/useTheme';

/** A decorative icon: the control around it carries the label. `color` is a token name. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
