const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  // Screens behave the same on either database, and an embedded one needs no clean-up.
  const env = { ...process.env, TEST_DATABASE_URL: '' };
  globalThis.shopHost = fork(require.resolve('../../server/test/host.ts'), {
    env,
    execArgv: ['--liftoff-only', '--import', 'tsx'],
  });
  [process.env.SHOP_HOST_URL] = await once(globalThis.shopHost, 'message');
};
