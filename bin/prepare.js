// npm runs this before `npm pack` and when it installs from git, where nothing is built yet.
import { installAndBuild } from './workspace.js';

// pnpm runs it too, as the last part of the very install that this would start.
if (!process.env.npm_config_user_agent?.startsWith('pnpm')) installAndBuild();
