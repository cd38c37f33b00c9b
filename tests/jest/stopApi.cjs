const { once } = require('node:events');

module.exports = async function stopApi() {
  globalThis.apiProcess.disconnect();
  await once(globalThis.apiProcess, 'exit');
};
