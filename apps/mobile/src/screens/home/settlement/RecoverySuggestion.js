import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { radii } from '../../../../styles';
import { IconBadge } from '../../../components/common/IconBadge';
import { ListRow } from '../../../components/common/ListRow';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';

export function RecoverySuggestion({ onNavigate }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();

  function openRecoveryCode() {
    onNavigate();
    navigation.navigate('RecoveryCode');
  }

  return (
    <View style={styles.frame}>
      <ListRow
        leading={!hasLargeText && <IconBadge name="key" size={42} />}
        title="Make a recovery code"
        subtitle="A spare key. Keep it on paper, not on this device."
        onPress={openRecoveryCode}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
}));
