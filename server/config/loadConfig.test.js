import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from './loadConfig.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'mysql://pheri:secret@localhost:3306/pheri',
  JWT_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: 'media',
};

const loadWith = (variables) => loadConfig({ ...REQUIRED_VARIABLES, ...variables });

test('defaults to 127.0.0.1:4000 with no proxy', () => {
  const { host, port, trustProxy } = loadWith({ HOST: '', PORT: '' });

  assert.deepEqual([host, port, trustProxy], ['127.0.0.1', 4000, false]);
});

const INVALID_VARIABLES = [
  [{ DATABASE_URL: '' }, /DATABASE_URL/],
  [{ DATABASE_URL: 'postgres://localhost/pheri' }, /DATABASE_URL/],
  [{ DATABASE_URL: 'mysql://localhost' }, /database name/],
  [{ JWT_SECRET: 's'.repeat(31) }, /JWT_SECRET.*32/],
  [{ MEDIA_DIRECTORY: '' }, /MEDIA_DIRECTORY/],
  [{ PORT: '65536' }, /PORT/],
  [{ TLS_CERT_FILE: 'cert.pem' }, /TLS_KEY_FILE/],
  [{ HOST: '0.0.0.0' }, /non-loopback HOST/],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, /non-loopback HOST/],
  [{ HOST: '0.0.0.0', TRUST_PROXY: '0' }, /non-loopback HOST/],
];

for (const [variables, expectedMessage] of INVALID_VARIABLES) {
  test(`refuses ${JSON.stringify(variables)}`, () => {
    assert.throws(() => loadWith(variables), expectedMessage);
  });
}

for (const variables of [
  { TRUST_PROXY: '1' },
  { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
]) {
  test(`accepts a non-loopback HOST with ${Object.keys(variables)}`, () => {
    assert.equal(loadWith({ HOST: '0.0.0.0', ...variables }).host, '0.0.0.0');
  });
}

for (const [text, expectedValue] of [
  ['true', true],
  ['2', 2],
  ['loopback', 'loopback'],
]) {
  test(`TRUST_PROXY "${text}" is a ${typeof expectedValue}`, () => {
    assert.equal(loadWith({ TRUST_PROXY: text }).trustProxy, expectedValue);
  });
}

test('an error does not quote the value of a variable', () => {
  assert.throws(
    () => loadWith({ DATABASE_URL: 'sql://pheri:private@localhost/pheri', JWT_SECRET: 'private' }),
    (error) => !error.message.includes('private'),
  );
});
