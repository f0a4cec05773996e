const DAY_MS = 24 * 60 * 60_000;
const CLOCK_OFFSETS_MS = [0, -400 * DAY_MS, -40 * DAY_MS, -60_000, 60_000, 3 * DAY_MS];
const ROUTES = [
  'POST /ops',
  'POST',
  'GET /changes',
  'POST /settlements',
  'POST /redemptions',
  'POST /corrections',
];
// Enough to reach every step of a tap, its confirmation and its removal from the queue.
const MAX_KILL_STEP_COUNT = 14;

const selectRoutes = () => ROUTES;

/** Each takes the same context as a user's action; see userActions.js. */
export const FAULTS = {
  dropRequest: ({ device, selectRandom }) =>
    device.network.interceptOnce(selectRandom(selectRoutes), () => {
      throw new Error('Network Error');
    }),

  dropReply: ({ device, selectRandom }) => device.network.dropNextReply(selectRandom(selectRoutes)),

  disconnectBeforeReply: ({ device, journal, selectRandom }) =>
    device.network.interceptOnce(selectRandom(selectRoutes), async forwardRequest => {
      const response = await forwardRequest();
      device.setOffline(!journal.isFinished);
      return response;
    }),

  duplicateRequest: ({ device, selectRandom }) =>
    device.network.interceptOnce(selectRandom(selectRoutes), async forwardRequest => {
      const [, response] = await Promise.all([forwardRequest(), forwardRequest()]);
      return response;
    }),

  /** The copy reaches the server after the last step. */
  duplicateRequestLater: ({ device, journal }) =>
    device.network.interceptOnce('POST', forwardRequest => {
      journal.delayedRequests.push(forwardRequest);
      return forwardRequest();
    }),

  goOffline: ({ device }) => device.setOffline(true),
  enterBackground: ({ device }) => device.platformAdapters.lifecycle.setForeground(false),
  fillDisk: ({ device }) => device.storage.setDiskFull(true),
  restart: ({ device }) => device.restart(),
  killDuringWrite: ({ device, amount }) =>
    device.storage.killAfterSteps(1 + (amount % MAX_KILL_STEP_COUNT)),

  setWrongClock({ device, services, journal, selectRandom }) {
    services.clock.offsetMs = selectRandom(() => CLOCK_OFFSETS_MS);
    // To the device much time has passed, so its next redemption is a new one.
    journal.getFailedRedemptionKeys(device).clear();
  },
};

/** Ends every lasting fault of `device`. */
export function clearFaults({ device }) {
  device.storage.setDiskFull(false);
  device.platformAdapters.lifecycle.setForeground(true);
  device.setOffline(false);
}
