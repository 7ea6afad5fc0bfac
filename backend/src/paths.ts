import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are equally deep, so the same paths serve both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_FOLDER = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
