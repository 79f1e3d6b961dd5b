export { StartupError } from '@turboprop/db';
export { issueLinks } from './auth/magic-links.ts';
export { isProduction, loadConfig } from './config.ts';
export { startServer } from './server.ts';
