import { useNavigation } from '@react-navigation/native';

import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';

/** Opens `routeName`. `colors` holds the `color` and `tint` token names of the icon. */
export function SettingsRow({ icon, colors, title, value, routeName }) {
  const navigation = useNavigation();

  return (
    <ListRow
      aria-label={value === undefined ? title : `${title}, ${value}`}
      title={title}
      value={value}
      leading={<IconBadge name={icon} {...colors} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

export function AboutRow() {
  return <SettingsRow icon="information-circle" title="About" routeName="About" />;
}
