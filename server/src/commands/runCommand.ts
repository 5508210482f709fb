import { resolve } from 'node:path';

/** Runs a command's main function, and prints a failure as its message with exit code 1. */
export async function runCommand(main: () => void | Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

/** npm runs a script in the package's directory, and passes the caller's directory in INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Returns the absolute path of the command's only argument, or throws with `usage`. */
export function readPathArgument(usage: string): string {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (!path || extraArguments.length > 0) throw new Error(`Usage: ${usage}`);
  return resolvePathArgument(path);
}
