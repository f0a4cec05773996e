import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { MAX_CHILD_NAME_LENGTH } from '../config/limits';
import { createTextRules } from '../utils/validation';
import { ChildAvatar } from './ChildAvatar';
import { ChildNameField } from './ChildNameField';
import { AppText } from './common/AppText';
import { Panel } from './common/Panel';

const RULES = createTextRules({
  maxLength: MAX_CHILD_NAME_LENGTH,
  requiredMessage: "Enter your first child's name too.",
});

/** Names the family's unnamed first `child` while a second one is added. */
export function FirstChildNameField({ control, child }) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.explanation}>
        <ChildAvatar child={child} />
        <AppText variant="detail" color="textMuted" style={styles.text}>
          Your first child needs a name too. They keep all the points and history so far.
        </AppText>
      </View>
      <ChildNameField
        control={control}
        name="firstChildName"
        label="First child's name"
        rules={RULES}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
