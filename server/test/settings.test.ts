import { expect, it } from 'vitest';
import { readSettings } from '../src/settings';

const DATABASE_URL = 'postgres://db.example/lamplit';

it('needs only the database, and takes an empty variable as not set', () => {
  const settings = readSettings({ DATABASE_URL: `${DATABASE_URL}\r`, SMTP_URL: ' ', PORT: '' });
  expect(settings).toEqual({ DATABASE_URL, PORT: 4000, LOG_LEVEL: 'info' });
});

it.each([
  ['1', 1],
  ['Loopback, 192.0.2.0/24 2001:db8::1', ['loopback', '192.0.2.0/24', '2001:db8::1']],
])('reads TRUSTED_PROXIES=%s', (TRUSTED_PROXIES, expected) => {
  expect(readSettings({ DATABASE_URL, TRUSTED_PROXIES }).TRUSTED_PROXIES).toEqual(expected);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'lamplit'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_SCALE', '0'],
  ['SMTP_URL', 'mail.example:25'],
  ['MAIL_FROM', 'Lamplit'],
  ['LOG_LEVEL', 'loud'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(`${name} must be`);
});
