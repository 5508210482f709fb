import { readFile } from 'node:fs/promises';
import { readPathArgument, runCommand } from '../src/commands/runCommand.ts';
import { ApiError } from '../src/http/errors.ts';
import { ParserPool } from '../src/resumeImport/ParserPool.ts';

function rethrowWithCode(error: unknown): never {
  throw error instanceof ApiError ? new Error(`${error.code}: ${error.message}`) : error;
}

await runCommand(async () => {
  const file = await readFile(readPathArgument('npm run --silent resume:import -- FILE'));
  const { resume, unplacedTexts } = await new ParserPool()
    .parseFile(file, 'command')
    .catch(rethrowWithCode);
  console.log(JSON.stringify(resume, null, 2));
  for (const { heading, text } of unplacedTexts)
    console.warn(`Not placed${heading && ` (${heading})`}: ${text}`);
});
