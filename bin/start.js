import { installAndBuild, ROOT } from './workspace.js';

installAndBuild();

console.log('\n▸ Starting the server');
// It runs in this process, so Ctrl-C leaves nothing behind.
process.chdir(ROOT);
process.argv.splice(2, 0, 'serve');
await import(new URL('turboprop', import.meta.url).href);
