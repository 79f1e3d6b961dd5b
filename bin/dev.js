import { join } from 'node:path';
import { install, ROOT, step } from './workspace.js';

install();
const { METRO_PORT = '8081', PORT = '3000', DATA_DIR = join(ROOT, '.data') } = process.env;
step('Starting the server and Metro, which reload as you save', 'turbo run dev --env-mode=loose', {
  PORT,
  DATA_DIR,
  RCT_METRO_PORT: METRO_PORT,
  PUBLIC_URL: `http://localhost:${METRO_PORT}`,
});
