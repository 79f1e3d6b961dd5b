export { StartupError } from '@turboprop/db';
export { issueLinks } from './auth/magic-links.ts';
export { isProduction, readConfig } from './config.ts';
export { startServer } from './server.ts';
