/** A window event of this type sets the preview's system text size to its `detail`. */
export const FONT_SCALE_EVENT_TYPE = 'kudojar-font-scale';
