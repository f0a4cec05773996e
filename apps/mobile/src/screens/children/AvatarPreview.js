import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { ChildAvatar } from '../../components/ChildAvatar';
import { DraftPreview } from '../../components/DraftPreview';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

export function AvatarPreview({ control }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const child = useWatch({ control });

  return (
    <DraftPreview caption="The picture that marks their jar.">
      <View style={styles.ring}>
        <ChildAvatar child={child} size={isWide ? 160 : 88} />
      </View>
    </DraftPreview>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
