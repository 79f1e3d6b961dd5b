import AsyncStorage from '@react-native-async-storage/async-storage';
import { openRecords } from '../services/account-records.ts';
import { createLocalEntitlementService } from '../services/entitlement.ts';
import { TRIAL_ID } from '../services/subscription-plans.ts';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const START = Date.parse('2027-01-15T12:00:00Z');
let now;
let service;

const read = async () => (await service.getEntitlement()).data;

beforeEach(async () => {
  now = START;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  service = createLocalEntitlementService('first');
  await service.noteContact();
});
afterEach(() => Date.now.mockRestore());

test('the trial lasts 14 days and is granted once to each account', async () => {
  expect(await read()).toMatchObject({ active: false, trialAvailable: true, lapse: null });
  await service.purchase(TRIAL_ID);
  now += 14 * DAY - 1;
  expect((await service.noteContact()).data).toMatchObject({ active: true, inTrial: true });
  now += 1;
  expect(await read()).toMatchObject({ active: false, lapse: 'expired', trialAvailable: false });
  expect((await createLocalEntitlementService('first').purchase(TRIAL_ID)).success).toBe(false);

  const other = createLocalEntitlementService('second');
  await other.noteContact();
  expect((await other.purchase(TRIAL_ID)).data.inTrial).toBe(true);
});

test('access ends 72 hours after the last reply, and the next reply brings it back', async () => {
  await service.purchase('yearly');
  now += 72 * HOUR - 1;
  expect((await read()).active).toBe(true);
  now += 1;
  expect(await read()).toMatchObject({ active: false, lapse: 'offline' });
  expect((await service.purchase('monthly')).error.kind).toBe('offline');
  expect((await service.noteContact()).data.active).toBe(true);
});

test('moving the clock back adds nothing', async () => {
  await service.purchase('yearly');
  now += 70 * HOUR;
  await read();
  now -= 300 * DAY;
  expect((await read()).validForMs).toBe(2 * HOUR);
  now += 2 * HOUR;
  expect((await read()).active).toBe(false);
});

test('a clock that ran ahead by mistake costs nothing once the server has answered', async () => {
  await service.purchase('monthly');
  now += 400 * DAY;
  expect((await read()).active).toBe(false);
  now = START + HOUR;
  expect((await service.noteContact(now)).data.active).toBe(true);
});

test('a trial started with the clock a year ahead still lasts 14 days', async () => {
  now += 365 * DAY;
  await service.noteContact(START);
  await service.purchase(TRIAL_ID);
  now = START + 15 * DAY;
  expect((await service.noteContact(now)).data).toMatchObject({ active: false, lapse: 'expired' });
});

test('a full device keeps its access, and a purchase on it fails openly', async () => {
  await service.purchase(TRIAL_ID);
  const full = new Error('The disk is full');
  AsyncStorage.multiSet.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  expect((await service.purchase('monthly')).error.kind).toBe('storage');
  expect(await read()).toMatchObject({ active: true, inTrial: true });
});

test('a purchase adds to the time that is left, and a refusal changes nothing', async () => {
  await service.purchase(TRIAL_ID);
  service.simulateRefusal(true);
  expect((await service.purchase('monthly')).error.message).toMatch(/declined/);
  expect((await read()).inTrial).toBe(true);
  service.simulateRefusal(false);
  const { data } = await service.purchase('six-month');
  expect(data).toMatchObject({ active: true, inTrial: false, productId: 'six-month' });
  expect(data.expiresAt.slice(0, 10)).toBe('2027-07-29');
});

test('a restore says what it found', async () => {
  const finding = async () => (await service.restore()).error.message;
  expect(await finding()).toBe('This account has no purchase.');
  await service.purchase(TRIAL_ID);
  expect(await finding()).toMatch(/no purchase. Its free trial runs until 29 Jan 2027/);
  await service.purchase('monthly');
  expect((await createLocalEntitlementService('first').restore()).data.active).toBe(true);
  await service.simulateExpiry();
  expect(await finding()).toMatch(/last purchase ended on 15 Jan 2027/);
});

test('two calls at once buy once', async () => {
  await Promise.all([service.purchase('yearly'), service.purchase('yearly')]);
  expect((await read()).expiresAt.slice(0, 10)).toBe('2028-01-15');
});

test('version 1 of the stored entitlement opens', async () => {
  await AsyncStorage.setItem(
    'entitlement/first',
    '{"version":1,"held":{"productId":"yearly","expiresAt":1830297600000},"trialUsed":true,"contactAt":1800014400000,"seenAt":1800014400000,"clockBehindMs":0}',
  );
  expect(await read()).toMatchObject({
    active: true,
    productId: 'yearly',
    expiresAt: '2028-01-01T00:00:00.000Z',
  });
  await read();
  expect((await openRecords('first').count('receipt')).data).toBe(1);
});
