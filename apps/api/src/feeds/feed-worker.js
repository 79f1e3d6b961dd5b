// Starts a feed thread from its TypeScript source. The build puts worker.ts itself under this name.
import { register } from 'tsx/esm/api';

register();
await import('./worker.ts');
