import { View } from 'react-native';

import { maxFontScales, radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { CopyButton } from '../../components/common/CopyButton';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { InlineMessage } from '../../components/common/InlineMessage';
import { Panel } from '../../components/common/Panel';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { createStylesHook } from '../../hooks/useTheme';
import { splitRecoveryCode } from '../../utils/recoveryCode';

// Two groups must fit side by side at 320 dp.
const MAX_CODE_FONT_SCALE = 1.2;

export function RecoveryCodeDisplay({ code }) {
  const styles = useStyles();
  const groups = splitRecoveryCode(code);

  return (
    <>
      <ScreenIntro icon="create" title="Write this code down" message="It's shown only once." />
      <Panel role="list" aria-label="Recovery code" style={styles.grid}>
        {groups.map((group, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={`Group ${index + 1}: ${[...group].join(' ')}`}
            style={styles.group}
          >
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {index + 1}.
            </AppText>
            <AppText
              variant="title"
              align="center"
              maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
              style={styles.code}
            >
              {group}
            </AppText>
          </View>
        ))}
      </Panel>
      <InlineMessage
        icon="home"
        message="It lets anyone into your family, so keep it off this device and away from the children."
      />
      <CopyButton label="Copy code" text={groups.join('-')} successMessage="Code copied" />
      <DiscardChangesGuard
        hasChanges
        isDestructive={false}
        icon="key"
        title="Have you written it down?"
        message="Once you leave this screen, the code can't be shown again."
        confirmLabel="Yes, it's written down"
        cancelLabel="Show the code"
      />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm },
  group: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  code: { flex: 1, letterSpacing: 2 },
}));
