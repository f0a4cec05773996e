import { sumMediaBytes } from '../db/media.js';
import { LimitError } from '../errors.js';

/**
 * @param {{id: string, sizeBytes: number}} media `sizeBytes` replaces the declared size of `id`.
 * @throws {LimitError} `media_quota_exceeded`.
 */
export async function assertWithinQuota(transaction, { id, sizeBytes }, quotaBytes) {
  if ((await sumMediaBytes(transaction, id)) + sizeBytes > quotaBytes) {
    throw new LimitError('mediaQuotaBytes', { code: 'media_quota_exceeded', maximum: quotaBytes });
  }
}
