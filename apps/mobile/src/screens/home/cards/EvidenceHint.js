import { View } from 'react-native';

import { radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { useControlFontScale } from '../../../hooks/useControlFontScale';
import { useServices } from '../../../hooks/useServices';
import { createStylesHook } from '../../../hooks/useTheme';

/** Explains the long-press, until it is dismissed or the gesture is used. */
export function EvidenceHint() {
  const styles = useStyles();
  const { preferences } = useServices();
  const maxFontScale = useControlFontScale();

  return (
    <View style={styles.hint}>
      <Icon name="camera" size={20} color="link" />
      <AppText
        variant="detail"
        weight="medium"
        color="link"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.message}
      >
        Hold a card to add a photo or video
      </AppText>
      <IconButton
        icon="close"
        label="Dismiss tip"
        size={18}
        color="link"
        onPress={() => preferences.update({ isEvidenceHintDismissed: true })}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.primaryEdge,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  message: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
}));
