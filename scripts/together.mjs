// Runs each argument as a shell command, all at once. Prints each one's output when it ends, and fails if any did.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './run.mjs';

async function passes(command) {
  const child = spawn(command, { cwd: ROOT, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  console.log(`Started: ${command}`);
  const [code] = await once(child, 'close');
  console.log(`${Buffer.concat(output)}\n${code === 0 ? 'Passed' : 'Failed'}: ${command}`);
  return code === 0;
}

const commands = process.argv.slice(2);
const passed = await Promise.all(commands.map(passes));
const failed = commands.filter((_, index) => !passed[index]);
if (failed.length > 0) {
  console.error(`\n${failed.length} of ${commands.length} failed:\n${failed.join('\n')}`);
  process.exitCode = 1;
}
