const DEFAULT_REMINDER = { isEnabled: false, time: { hour: 19, minute: 0 } };

/** This device's evening reminder. The time is kept while it is switched off. */
export const selectReminder = state => state.preferences.reminder ?? DEFAULT_REMINDER;
