import { pingDatabase } from '../db/database.js';

/** Reports whether this process can serve requests. */
export function createHealthService({ database }) {
  return { checkDatabase: () => pingDatabase(database) };
}
