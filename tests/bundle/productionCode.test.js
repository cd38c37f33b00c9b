import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins.js';
import { REPOSITORY_DIRECTORY, runExpo } from './runExpo.js';

const TEST_CREDENTIALS = [TEST_PASSWORD, ...TEST_LOGINS.map(({ email }) => email)];
const DEV_MODULE_PATTERN =
  /^\/(dev|tests)\/|^\/(mobile|domain)\/.*\/testing\/|\/react-native-web\//;
const DEV_IMPORT_PATTERN = /['"](@pheri\/|(\.\.\/)+)dev['"/]/;
const NON_PRODUCTION_PATH_PATTERN = /\.test\.js$|(^|\/)(testing|node_modules)\//;

/** Returns the text of each file under `directory` whose relative path passes `isIncluded`. */
function readTextFiles(directory, isIncluded) {
  const paths = readdirSync(directory, { recursive: true }).filter(isIncluded);
  assert.notEqual(paths.length, 0, `No matching file under ${directory}`);
  return paths.map((path) => readFileSync(join(directory, path), 'utf8'));
}

function findTestCredentials(texts) {
  return TEST_CREDENTIALS.filter((credential) => texts.some((text) => text.includes(credential)));
}

describe('the production bundles', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'pheri-bundles-'));

  function readBundleFiles(platform, pathPattern) {
    return readTextFiles(join(outputDirectory, '_expo/static/js', platform), (path) =>
      pathPattern.test(path),
    );
  }

  before(() => {
    // The Hermes compiler has no Linux Arm build. Bytecode keeps ASCII strings searchable.
    const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
    const bytecodeFlags = hasHermesCompiler ? [] : ['--no-bytecode'];
    runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags]);
  });

  after(() => rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of ['android', 'ios']) {
    test(`${platform} holds no development module`, () => {
      const modulePaths = readBundleFiles(platform, /\.map$/).flatMap(
        (text) => JSON.parse(text).sources,
      );

      assert.ok(modulePaths.includes('/mobile/App.js'));
      assert.deepEqual(
        modulePaths.filter((path) => DEV_MODULE_PATTERN.test(path)),
        [],
      );
    });

    test(`${platform} holds no test login`, () => {
      assert.deepEqual(findTestCredentials(readBundleFiles(platform, /\.(hbc|js)$/)), []);
    });
  }
});

describe('the server', () => {
  const sources = readTextFiles(
    join(REPOSITORY_DIRECTORY, 'server'),
    (path) => /\.(c?js|json|sql|example)$/.test(path) && !NON_PRODUCTION_PATH_PATTERN.test(path),
  );

  test('imports nothing from dev/', () => {
    const lines = sources.flatMap((source) => source.split('\n'));

    assert.deepEqual(
      lines.filter((line) => DEV_IMPORT_PATTERN.test(line)),
      [],
    );
  });

  test('holds no test login', () => {
    assert.deepEqual(findTestCredentials(sources), []);
  });
});
