export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 20, xl: 24, xxl: 32 };

export const radii = { field: 12, button: 16, card: 18, panel: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 60,
  tabBar: 68,
  toastClearance: 76,
  phoneGutter: 16,
  tabletGutter: 28,
  tabletMinWidth: 700,
  contentMaxWidth: 600,
  sidePaneWidth: 320,
  sheetMaxWidth: 460,
};

export const opacities = { disabled: 0.4, backdrop: 0.6 };

/** Milliseconds. */
export const durations = { fast: 120, medium: 220, slow: 320 };
