import { useNavigation } from '@react-navigation/native';

import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { useLayout } from '../../hooks/useLayout';

/**
 * Opens `routeName`. `colors` holds the `color` and `tint` token names of the icon. `description`
 * shows on a tablet, and is the screen reader's hint everywhere.
 */
export function SettingsRow({ icon, colors, title, description, value, routeName }) {
  const navigation = useNavigation();
  const { isTablet } = useLayout();

  return (
    <ListRow
      aria-label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      title={title}
      subtitle={isTablet && description}
      value={value}
      leading={<IconBadge name={icon} {...colors} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

export function AboutRow() {
  return (
    <SettingsRow
      icon="information-circle"
      title="About"
      description="Version and privacy"
      routeName="About"
    />
  );
}
