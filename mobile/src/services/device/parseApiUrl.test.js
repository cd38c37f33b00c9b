import { parseApiUrl } from './parseApiUrl.js';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://pheri.test/api/', { allowsHttp: false })).toBe(
    'https://pheri.test/api',
  );
});

test('accepts http when allowsHttp is true', () => {
  expect(parseApiUrl('http://pheri.test:4000', { allowsHttp: true })).toBe(
    'http://pheri.test:4000',
  );
});

test.each(['http://pheri.test', 'pheri.test', 'https://', '', undefined])(
  'rejects %j when allowsHttp is false',
  (urlText) => {
    expect(() => parseApiUrl(urlText, { allowsHttp: false })).toThrow('must be an https URL');
  },
);
