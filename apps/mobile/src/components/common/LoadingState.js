import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function LoadingState({ message }) {
  const { colors } = useTheme();

  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.link} />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
