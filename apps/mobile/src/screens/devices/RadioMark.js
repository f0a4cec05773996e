import { Icon } from '../../components/common/Icon';

export function RadioMark({ isSelected }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="outline" />
  );
}
