import { expect, test } from 'vitest';
import { readSettings } from '../../server/src/settings.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/yawstring',
  PUBLIC_URL: 'https://training.example.org',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'training@example.org',
};

test.each([
  ['DATABASE_URL', 'yawstring'],
  ['PUBLIC_URL', 'training.example.org'],
  ['PUBLIC_URL', 'https://example.org/training'],
  ['MAIL_FROM', 'Training'],
  ['WEATHER_URL', 'metar.txt'],
  ['SPEECH_URL', '8178'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'caddy'],
  ['LOG_LEVEL', 'verbose'],
])('the error for %s=%s names the setting', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});

test('TRUSTED_PROXIES accepts a list of addresses and ranges', () => {
  const TRUSTED_PROXIES = 'loopback, 10.0.0.0/8,::1';
  expect(readSettings({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES })).toMatchObject({
    TRUSTED_PROXIES,
  });
});
