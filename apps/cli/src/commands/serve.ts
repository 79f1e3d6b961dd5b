import { fileURLToPath } from 'node:url';
import { Command } from 'commander';

const LOCAL_PILOT = 'pilot@example.com';
/** This file is equally deep in the source and in the build. */
const WEB_BUILD = new URL('../../../mobile/dist/web', import.meta.url);

type Api = typeof import('@turboprop/api');

async function serve({ isProduction, issueLinks, readConfig, startServer }: Api): Promise<void> {
  const webDir = process.env.WEB_DIR || fileURLToPath(WEB_BUILD);
  const config = readConfig({ ...process.env, WEB_DIR: webDir });
  const { url, services, close } = await startServer(config);
  // The handlers stay, since npm passes on a Ctrl-C that the terminal has already sent.
  const stopped = new Promise((stop) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  });

  if (isProduction(config)) {
    services.log.info({ url }, 'Listening');
  } else {
    const { web } = await issueLinks(services, LOCAL_PILOT);
    console.log(`\nTurboprop Planner is running at ${services.publicUrl}`);
    console.log(`\nSign in as ${LOCAL_PILOT} with this one-time link:\n${web}`);
    console.log('\nPress Ctrl-C to stop.');
  }
  await stopped;
  await close();
}

export const serveCommand = new Command('serve')
  .description('run the API and the web app on PORT, with data in DATA_DIR')
  .option('--env <file>', 'read further settings from a file such as .env')
  .action(async ({ env }: { env?: string }, command: Command) => {
    const api = await import('@turboprop/api');
    try {
      if (env) process.loadEnvFile(env);
    } catch {
      command.error(`Cannot read the settings in ${env}.`);
    }
    await serve(api).catch((error: unknown) => {
      if (!(error instanceof api.StartupError)) throw error;
      command.error(error.message);
    });
  });
