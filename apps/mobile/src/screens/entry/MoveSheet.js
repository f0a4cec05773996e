import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { ChildAvatar } from '../../components/ChildAvatar';
import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { SheetHeading } from '../../components/common/SheetHeading';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { getChildName } from '../../utils/children';
import { formatSignedPoints } from '../../utils/points';

const TITLE = 'Move to another child';

export function MoveSheet({ entry, siblings, isVisible, onClose }) {
  const styles = useStyles();
  const { entries } = useServices();
  const { showToast } = useToast();
  const requireParentMode = useRequireParentMode();
  const move = useMutation({
    mutationFn: child => entries.moveEntry(entry.id, child.id),
    onSuccess(result, child) {
      onClose();
      showToast({ icon: child.icon, message: `Moved to ${getChildName(child)}` });
    },
  });

  async function moveEntry(child) {
    if (await requireParentMode('to move this entry')) move.mutate(child);
  }

  return (
    <Sheet
      label={TITLE}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={move.reset}
      footer={<Button label="Cancel" variant="text" onPress={onClose} />}
    >
      <SheetHeading
        title={TITLE}
        message={`Who is “${entry.titleSnapshot}” (${formatSignedPoints(entry.points)}) for?`}
      />
      <View style={styles.options}>
        {siblings.map(child => (
          <View key={child.id} style={styles.option}>
            <ListRow
              title={getChildName(child)}
              leading={<ChildAvatar child={child} />}
              disabled={move.isPending}
              onPress={() => moveEntry(child)}
            />
          </View>
        ))}
      </View>
      <ErrorMessage error={move.error} />
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  options: { gap: spacing.sm },
  option: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
}));
