import supertest from 'supertest';
import { createTestClient } from '../../server/testing/createApiBusiness.js';

export async function signInTestClient(url, credentials) {
  const response = await supertest(url).post('/auth/login').send(credentials).expect(200);
  return createTestClient(url, response.body, credentials);
}
