import { StyleSheet } from 'react-native';

import { opacities, radii, sizes } from '../../../styles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

export function IconButton({ icon, label, color, size, disabled = false, style, ...props }) {
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      pressedScale={0.85}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
});
