import { Router } from 'express';

export function createHealthRouter({ database }) {
  return Router().get('/health', async (_request, response) => {
    await database.raw('SELECT 1');
    response.json({ status: 'ok' });
  });
}
