import supertest from 'supertest';
import { readRecords } from '../../../server/repositories/readRecords.js';
import { createTestClient } from '../../../server/testing/createApiBusiness.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins.js';
import { seedDemoData } from '../seedDemoData.js';

async function signIn(url, { email }) {
  const credentials = { email, password: TEST_PASSWORD };
  const response = await supertest(url).post('/auth/login').send(credentials).expect(200);
  return createTestClient(url, response.body, credentials);
}

/**
 * Starts a test server with the demo data and its clock stopped at `now`. `clients` holds a
 * signed-in client for each of `TEST_LOGINS`.
 */
export async function startDemoServer(now) {
  const server = await startTestServer({ getNow: () => now });
  try {
    const { businessId } = await seedDemoData({ ...server, now });
    return {
      ...server,
      clients: await Promise.all(TEST_LOGINS.map((login) => signIn(server.url, login))),
      readAllRecords: (entity) => readRecords(server.database, businessId, entity),
    };
  } catch (error) {
    await server.stopTestServer();
    throw error;
  }
}
