// Loaded into a shop's process with --require. While the file FULL_DISK exists, the call that it names fails.
const fs = require('node:fs');

for (const call of ['writeSync', 'fsyncSync']) {
  const real = fs[call];
  fs[call] = (descriptor, ...rest) => {
    const failing = fs.existsSync(process.env.FULL_DISK) && fs.readFileSync(process.env.FULL_DISK, 'utf8');
    if (failing === call && fs.fstatSync(descriptor).isFile()) {
      throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
    }
    return real(descriptor, ...rest);
  };
}
require('node:module').syncBuiltinESMExports();
