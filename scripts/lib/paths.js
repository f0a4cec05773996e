import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'services/api');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output');
