import { expect, test } from 'vitest';
import { approvedState } from '../../dev/standIns/screenTime';
import { memoryPhone } from '../support/memoryPhone';
import stored from './released/format-1.json';

// The fixture is what a released app wrote. It is never regenerated: a new format adds its own.
test('a phone stored in format 1 opens whole, takes a write and opens again', async () => {
  const phone = memoryPhone(stored, approvedState);
  const { saved, shelf, history, gate, rewards } = await phone.launch();

  const { damaged, ...records } = saved.getState();
  expect(damaged).toEqual([]);
  for (const [name, value] of Object.entries(records)) {
    const text = stored[`app:lamplit.${name}`] ?? stored[`keychain:lamplit.${name}`];
    expect(value, name).toMatchObject(JSON.parse(text).data);
  }
  expect(shelf.getState().passages).toHaveLength(12);
  expect(await shelf.deal({ swap: false })).toMatchObject({ title: 'Our thanks' });
  expect(await history.readPage(0)).toHaveLength(25);
  expect(await gate.verify('1234')).toBe(true);

  await rewards.claim();
  phone.wait(29);
  expect((await phone.launch()).lock.getState().lock).toMatchObject({
    state: 'unlocked',
    until: new Date('2027-01-13T16:30:00Z'),
  });
});
