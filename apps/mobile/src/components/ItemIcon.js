import { Text } from 'react-native';

import { entryKindColors } from '../../styles';
import { useTheme } from '../hooks/useTheme';
import { parseIconKey } from '../utils/icons';
import { Icon } from './common/Icon';
import { IconBadge } from './common/IconBadge';

/** The emoji or built-in icon of a card, reward or child. `color` tints a built-in icon. */
export function ItemGlyph({ icon, size, color = 'text' }) {
  const { colors } = useTheme();
  const iconName = parseIconKey(icon);
  if (iconName) return <Icon name={iconName} size={size} color={color} />;

  const style = { fontSize: size, lineHeight: Math.round(size * 1.25), color: colors[color] };
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {icon}
    </Text>
  );
}

/** An `ItemGlyph` on a square tinted for the entry `kind`, unless `palette` names other colours. */
export function ItemIcon({ icon, kind, size = 42, palette = entryKindColors[kind] }) {
  const { color, tint } = palette;

  return (
    <IconBadge size={size} tint={tint}>
      <ItemGlyph icon={icon} size={Math.round(size * 0.56)} color={color} />
    </IconBadge>
  );
}
