export const PERMISSION_GRANTED = { granted: true, canAskAgain: true };
export const PERMISSION_DENIED = { granted: false, canAskAgain: false };
