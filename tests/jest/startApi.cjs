const { fork } = require('node:child_process');

/** Starts one real server for the run, and publishes its address as TEST_API_URL. */
module.exports = async function startApi() {
  const apiProcess = fork(require.resolve('./serveTestApi.js'));
  const { url } = await new Promise((resolve, reject) => {
    apiProcess.once('message', resolve);
    apiProcess.once('exit', (exitCode) =>
      reject(new Error(`The test API exited with code ${exitCode}`)),
    );
  });
  process.env.TEST_API_URL = url;
  globalThis.apiProcess = apiProcess;
};
