// The server enforces the same values. Text lengths are in Unicode code points.
export const PIN_LENGTH = 4;
export const MAX_FAMILY_NAME_LENGTH = 40;
export const MAX_CHILD_NAME_LENGTH = 20;
export const MAX_DEVICE_LABEL_LENGTH = 40;
export const MAX_TITLE_LENGTH = 30;
export const MAX_NOTE_LENGTH = 140;
export const MAX_CARD_POINTS = 999;
export const MAX_REWARD_COST = 99_999;
export const MAX_DAILY_LIMIT = 99;
export const MAX_CARD_COUNT = 500;
export const MAX_REWARD_COUNT = 500;
export const MAX_CHILD_COUNT = 12;
export const UNDO_WINDOW_MS = 5000;
export const INVITE_CODE_LENGTH = 32;
export const INVITE_LIFETIME_MS = 24 * 60 * 60_000;
export const RECOVERY_CODE_LENGTH = 24;
export const MAX_INVITE_TEXT_LENGTH = 2000;
