import { requireTestPrerequisites } from './lib/prerequisites.js';

await requireTestPrerequisites();
