import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it } from 'vitest';
import { pilotOf, startTestApi } from '../testing.ts';
import { aircraft, report } from './records.ts';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: 1 }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
  onData: (stream, _session, done) =>
    simpleParser(stream).then((mail) => done(null, `${inbox.push(mail)}`)),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

let clock = Date.now();
const api = await startTestApi(
  {
    SMTP_URL: `smtp://planner:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Turboprop Planner <planner@example.com>',
    PUBLIC_URL: 'https://planner.example.com/',
    MAGIC_LINK_LIMIT: '3',
    LOG_LEVEL: 'silent',
  },
  { now: () => new Date(clock) },
);
afterAll(() => Promise.all([api.close(), new Promise((done) => smtp.close(done))]));

const newAddress = () => `${randomUUID()}@example.com`;
const ask = (email, client?) => api.call('POST', '/auth/magic-link', { email, client });
const verify = (token) => api.call('POST', '/auth/verify', { token });
async function tokenFor(email) {
  expect((await ask(email)).status).toBe(202);
  return /https:\/\/planner\.example\.com\/app\/sign-in#token=([\w-]+)/.exec(inbox.at(-1).text)[1];
}
const signIn = async (email) => pilotOf(api.url, (await verify(await tokenFor(email))).body);
const rowsOf = (table) => api.services.db.connection.query(`SELECT * FROM ${table}`);

describe('a magic link', () => {
  it('arrives by mail and signs in once', async () => {
    const email = newAddress();
    const token = await tokenFor(email);
    expect(inbox.at(-1).to.text).toBe(email);
    expect(api.printed).toEqual([]);
    const pilot = pilotOf(api.url, (await verify(token)).body);
    expect((await pilot.call('GET', '/account')).body.email).toBe(email);
    expect((await verify(token)).status).toBe(401);
  });

  it('leads to a page that opens the app, when the app asked for it', async () => {
    await ask(newAddress(), 'phone');
    const links = [...inbox.at(-1).html.matchAll(/href="(.+?)#token=(.+?)"/g)];
    expect(links.map(([, page]) => page)).toEqual(['https://planner.example.com/open/sign-in']);
    const page = await fetch(`${api.url}/open/sign-in`);
    expect(await page.text()).toContain('href="turboprop://app/sign-in"');
    expect((await verify(links[0][2])).status).toBe(200);
    expect((await api.call('GET', '/.well-known/assetlinks.json')).status).toBe(404);
  });

  it("survives a mail scanner's visit", async () => {
    const token = await tokenFor(newAddress());
    for (const path of [`/app/sign-in#token=${token}`, `/auth/verify?token=${token}`]) {
      await api.call('GET', path);
    }
    expect((await verify(token)).status).toBe(200);
  });

  it('lasts a quarter of an hour', async () => {
    const [early, late] = [await tokenFor(newAddress()), await tokenFor(newAddress())];
    clock += 14 * MINUTE;
    expect((await verify(early)).status).toBe(200);
    clock += MINUTE;
    expect((await verify(late)).status).toBe(401);
    await api.services.db.removeExpired(new Date(clock));
    expect(await rowsOf('magic_links')).toEqual([]);
  });

  it('is stored only as a hash, like the session', async () => {
    const [token, pilot] = [await tokenFor(newAddress()), await signIn(newAddress())];
    const stored = JSON.stringify([await rowsOf('magic_links'), await rowsOf('sessions')]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(pilot.token);
  });

  it('reaches one account however the address is typed', async () => {
    const email = newAddress();
    expect((await signIn(` ${email.toUpperCase()} `)).user).toEqual((await signIn(email)).user);
  });

  it('does not tell whether an address has an account', async () => {
    const { user } = await api.signIn();
    const [known, unknown] = [await ask(user.email), await ask(newAddress())];
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('cannot flood a mailbox', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 3; sent++) await tokenFor(email);
    const refused = await ask(email.toUpperCase());
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);
    clock += 15 * MINUTE;
    expect((await ask(email)).status).toBe(202);
  });

  it('refuses an address that holds a header or a second address', async () => {
    for (const email of ['a@example.com\r\nBcc: b@example.com', 'a@example.com,b@example.com']) {
      expect((await ask(email)).body.error.field).toBe('email');
    }
  });

  it('says so when the mail cannot be sent', async () => {
    const { status, body } = await ask('bounce@example.com');
    expect([status, body.error.message]).toEqual([
      503,
      expect.stringContaining('could not be sent'),
    ]);
  });
});

describe('a session', () => {
  it('ends after 90 days without use', async () => {
    const [regular, absent] = [await api.signIn(), await api.signIn()];
    clock += 60 * DAY;
    await regular.call('GET', '/account');
    clock += 60 * DAY;
    expect((await regular.call('GET', '/account')).status).toBe(200);
    expect((await absent.call('GET', '/account')).status).toBe(401);
  });

  it('ends on one device at sign-out', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.user.email);
    await phone.call('POST', '/auth/sign-out');
    expect((await phone.call('GET', '/account')).status).toBe(401);
    expect((await tablet.call('GET', '/account')).status).toBe(200);
  });
});

it('deleting an account removes its records, links and sessions', async () => {
  const pilot = await api.signIn();
  const unused = await tokenFor(pilot.user.email);
  await pilot.call('POST', '/aircraft', aircraft());
  const { id } = (await pilot.call('POST', '/reports', report())).body;
  const { token } = (await pilot.call('POST', `/reports/${id}/share`)).body;
  expect((await api.call('GET', `/share/${token}`)).status).toBe(200);

  expect((await pilot.call('DELETE', '/account')).status).toBe(204);
  expect((await pilot.call('GET', '/aircraft')).status).toBe(401);
  expect((await api.call('GET', `/share/${token}`)).status).toBe(404);
  expect((await verify(unused)).status).toBe(401);
  for (const table of ['users', 'sessions', 'records', 'shares']) {
    expect(JSON.stringify(await rowsOf(table))).not.toContain(pilot.user.id);
  }
});
