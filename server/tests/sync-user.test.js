import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { createSettings, createUpsert } from './support/factories.js';
import { describeOnEachRepository } from './support/suites.js';

function createQuietCheck(date, isQuiet = true) {
  return createUpsert('quietChecks', { date, isQuiet });
}

describeOnEachRepository('settings and Quiet Days', (context) => {
  let client;
  let cursor;

  beforeEach(async () => {
    client = await context.api.signUp();
    ({ cursor } = await client.pullChanges());
  });

  async function pullUser() {
    return (await client.pullChanges(cursor)).changes[0].payload;
  }

  it('changes only the settings on a users operation', async () => {
    const payload = createSettings({
      id: 'abcdef00-0000-4000-8000-000000000000',
      email: 'other@example.com',
      entitlement: 'pro',
      entitlementExpiresAt: '2099-01-01T00:00:00.000Z',
      quietDaysCount: 99,
      passwordHash: null,
    });

    await client.pushOperations([createUpsert('users', payload)]);

    assert.deepEqual(await pullUser(), {
      ...client.user,
      bufferDays: 5,
      defaultLeadDays: 3,
      digestEnabled: true,
      updatedAt: '2027-03-01T10:00:00.000Z',
    });
  });

  it('keeps the stored settings on a tie', async () => {
    await client.pushOperations([createUpsert('users', createSettings())]);

    await client.pushOperations([createUpsert('users', createSettings({ bufferDays: 9 }))]);

    assert.equal((await pullUser()).bufferDays, 5);
  });

  it("applies only the newest of a batch's settings", async () => {
    const outcomes = await client.pushOperations([
      createUpsert('users', createSettings()),
      createUpsert(
        'users',
        createSettings({ bufferDays: 9, updatedAt: '2027-03-02T00:00:00.000Z' }),
      ),
    ]);

    assert.deepEqual(outcomes, ['stale', 'applied']);
    assert.equal((await pullUser()).bufferDays, 9);
  });

  it('counts every quiet date of a batch, in any order', async () => {
    await client.pushOperations([
      createQuietCheck('2027-03-01'),
      createQuietCheck('2027-02-27'),
      createQuietCheck('2027-02-28'),
    ]);

    const { quietDaysCount, lastQuietCheck } = await pullUser();
    assert.deepEqual([quietDaysCount, lastQuietCheck], [3, '2027-03-01']);
  });

  it('records a day that was not quiet without counting it', async () => {
    await client.pushOperations([createQuietCheck('2027-03-01', false)]);

    const { quietDaysCount, lastQuietCheck } = await pullUser();
    assert.deepEqual([quietDaysCount, lastQuietCheck], [0, '2027-03-01']);
  });

  it('counts a date once when two devices send it concurrently', async () => {
    const devices = [client, await context.api.logIn(client.user.email)];

    await Promise.all(
      devices.map((device) => device.pushOperations([createQuietCheck('2027-03-01')])),
    );

    assert.equal((await pullUser()).quietDaysCount, 1);
  });

  it('ignores a date before lastQuietCheck', async () => {
    await client.pushOperations([createQuietCheck('2027-03-02')]);

    assert.deepEqual(await client.pushOperations([createQuietCheck('2027-03-01')]), ['stale']);
  });

  it('accepts the day after the UTC date, which a time zone can have reached', async () => {
    assert.deepEqual(await client.pushOperations([createQuietCheck('2027-03-02')]), ['applied']);
  });

  it("rejects a future date, so that it cannot block today's check", async () => {
    const futureOutcomes = await client.pushOperations([createQuietCheck('2027-03-03')]);
    const todayOutcomes = await client.pushOperations([createQuietCheck('2027-03-01')]);

    assert.deepEqual([futureOutcomes, todayOutcomes], [['validation_failed'], ['applied']]);
  });

  it("leaves the settings' updatedAt alone on a quiet check", async () => {
    context.advanceClock(1000);

    await client.pushOperations([createQuietCheck('2027-03-01')]);

    assert.equal((await pullUser()).updatedAt, '2027-03-01T09:00:00.000Z');
  });
});
