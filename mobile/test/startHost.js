const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  globalThis.shopHost = fork(require.resolve('../../server/test/host.ts'), { execArgv: ['--import', 'tsx'] });
  [process.env.SHOP_HOST_URL] = await once(globalThis.shopHost, 'message');
};
