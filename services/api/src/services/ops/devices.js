import { updateDevice } from '../../db/devices.js';
import { requireChild, requireDevice } from '../lookups.js';

/** Handles `device.rename`. */
export async function renameDevice(transaction, { payload }) {
  const device = await requireDevice(transaction, payload.id);
  await updateDevice(transaction, { ...device, label: payload.label });
}

/** Handles `device.configure`. */
export async function configureDevice(transaction, { payload }) {
  const { id, childId, feesNeedPin } = payload;
  const device = await requireDevice(transaction, id);
  if (childId) await requireChild(transaction, childId);
  await updateDevice(transaction, { ...device, childId, feesNeedPin });
}
