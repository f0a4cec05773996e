// Small children double-tap, so a second tap within this time is ignored.
export const REPEAT_TAP_WINDOW_MS = 300;
