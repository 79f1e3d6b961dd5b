// Proves that the committed project installs and runs outside the checkout, from a package and from git.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT } from './workspace.js';

const CRUISE = {
  kind: 'cruise',
  variant: 'B',
  inputs: { mode: 'normal', pressureAltitudeFt: 24_000, isaDevC: 10, weightLb: 11_000 },
};
const TRIP = {
  variant: 'A',
  from: 'KTEB',
  to: 'KBOS',
  zeroFuelWeightLb: 11_000,
  fuelLb: 2500,
  taxiFuelLb: 100,
};

/** @type {(cwd: string, command: string, args: string[], input?: object) => string} */
const run = (cwd, command, args, input) =>
  execFileSync(command, args, {
    cwd,
    input: JSON.stringify(input),
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();

/** @param {string} cwd */
async function checkServer(cwd) {
  const server = spawn('npx', ['--no', 'turboprop', 'serve'], {
    cwd,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(server, 'close');
  try {
    let url;
    for await (const line of createInterface(server.stdout)) {
      if ((url = /running at (\S+)/.exec(line)?.[1])) break;
    }
    server.stdout.resume();
    assert.ok(url, 'serve printed no address');
    assert.equal((await fetch(`${url}/health/ready`)).status, 200);
    const script = /src="([^"]+\.js)"/.exec(await (await fetch(url)).text())?.[1];
    const font = /"(\/assets\/[^"]+\.ttf)"/.exec(await (await fetch(url + script)).text())?.[1];
    assert.equal((await fetch(url + font)).status, 200, 'the web app’s icon font is missing');
  } finally {
    if (server.pid && server.exitCode === null) process.kill(-server.pid, 'SIGINT');
    await closed;
  }
}

/** @type {(folder: string, source: string) => Promise<void>} */
async function checkInstall(folder, source) {
  console.log(`Installing ${source}`);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  run(folder, 'npm', ['install', source]);
  /** @type {(command: string, request: object) => any} */
  const ask = (command, request) =>
    JSON.parse(run(folder, 'npx', ['--no', 'turboprop', command], request)).data;
  assert.ok(ask('calc', CRUISE).outputs.tasKt > 250);
  assert.equal(ask('rank', TRIP).options[0].recommended, true);
  await checkServer(folder);
  console.log('  calc, rank and serve work');
}

const scratch = mkdtempSync(join(tmpdir(), 'turboprop-install-'));
try {
  const tarball = run(ROOT, 'npm', ['pack', '--silent', '--pack-destination', scratch]);
  await checkInstall(join(scratch, 'from-package'), join(scratch, tarball));
  await checkInstall(join(scratch, 'from-git'), `git+${pathToFileURL(ROOT).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
