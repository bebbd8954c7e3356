import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Starts what `npm run dev` starts. */
export function spawnEntryPoint(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: { ...process.env, FORCE_COLOR: undefined, ...environment },
  });
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  return { child, exit };
}
