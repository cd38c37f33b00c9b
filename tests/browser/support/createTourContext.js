import { readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import supertest from 'supertest';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { addFormats } from '../../../mobile/src/locales/formats.js';
import { createTestClient } from '../../../server/testing/createApiBusiness.js';
import { openScreen, pressControl } from './openPreview.js';

// The app's own i18n module imports JSON in the bundler's way, which Node refuses.
function createTranslator(language) {
  const directory = new URL(`../../../mobile/src/locales/${language}/`, import.meta.url);
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      fileName.replace('.json', ''),
      JSON.parse(readFileSync(new URL(fileName, directory))),
    ]);

  const i18n = createInstance();
  const resources = { [language]: { translation: Object.fromEntries(entries) } };
  i18n.init({ resources, lng: language, initAsync: false, interpolation: { escapeValue: false } });
  addFormats(i18n);
  return i18n.t;
}

async function pullRecords(apiUrl, { email }) {
  const { body } = await supertest(apiUrl)
    .post('/auth/login')
    .send({ email, password: TEST_PASSWORD })
    .expect(200);
  return (await createTestClient(apiUrl, body).pullAll()).changes;
}

/** Returns the argument of a tour stop's `openScreen`. */
export async function createTourContext({ page, apiUrl, login, language }) {
  const recordsByEntity = login ? await pullRecords(apiUrl, login) : {};
  return {
    page,
    t: createTranslator(language),
    navigate: (name, params) => openScreen(page, name, params),
    pressControl: (name) => pressControl(page, name),
    findRecord: (entity, predicate = () => true) => recordsByEntity[entity].find(predicate),
  };
}
