import { Icon } from './Icon';

/** The state of a list row with the role `radio` or `checkbox`. */
export function SelectionMark({ isSelected }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="outline" />
  );
}
