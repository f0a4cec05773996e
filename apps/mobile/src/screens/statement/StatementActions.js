import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

// The window widths, at 100% text, from which each label fits beside the title.
const INSIGHTS_LABEL_MIN_WIDTH = 390;
const EXPORT_LABEL_MIN_WIDTH = 340;

export function StatementActions({ disabled, isExporting, onOpenInsights, onExport }) {
  return (
    <>
      <HeaderAction
        icon="stats-chart"
        label="Insights"
        labelMinWidth={INSIGHTS_LABEL_MIN_WIDTH}
        disabled={disabled}
        onPress={onOpenInsights}
      />
      <HeaderAction
        icon="share-outline"
        label="Export"
        labelMinWidth={EXPORT_LABEL_MIN_WIDTH}
        accessibilityHint="Shares the full statement as an Excel file"
        aria-busy={isExporting}
        disabled={disabled || isExporting}
        onPress={onExport}
      />
    </>
  );
}

function HeaderAction({ labelMinWidth, ...props }) {
  const styles = useStyles();
  const { width, fontScale } = useLayout();

  if (width / fontScale < labelMinWidth) {
    return <IconButton size={18} style={styles.iconButton} {...props} />;
  }
  return <Chip style={styles.chip} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  chip: { gap: 6, paddingHorizontal: 14 },
  iconButton: { backgroundColor: colors.surface },
}));
