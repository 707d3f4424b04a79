import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
/** Ignored by git; holds bundles, uploads and other output of the development tools. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');
