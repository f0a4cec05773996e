import { END_TO_END_PORTS } from './lib/ports.js';
import {
  requireChromium,
  requireFreePorts,
  requirePostgres,
  requireServerPackages,
} from './lib/prerequisites.js';

requireServerPackages();
requireChromium();
await requirePostgres();
await requireFreePorts(END_TO_END_PORTS);
