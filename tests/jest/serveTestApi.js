// Runs in a child process, since knex cannot load migrations inside Jest.
import { startTestServer } from '../../server/testing/startTestServer.js';

const { url, stopTestServer } = await startTestServer();
process.once('disconnect', stopTestServer);
process.send({ url });
