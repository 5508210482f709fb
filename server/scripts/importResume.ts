import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { ApiError } from '../src/http/errors.ts';
import { ParserPool } from '../src/resumeImport/ParserPool.ts';

const [path] = process.argv.slice(2);
try {
  if (!path) throw new Error('Usage: npm run --silent resume:import -- FILE');
  const file = await readFile(resolve(process.env.INIT_CWD ?? '', path));
  const { resume, unplacedTexts } = await new ParserPool().parseFile(file, 'command');
  console.log(JSON.stringify(resume, null, 2));
  for (const { heading, text } of unplacedTexts)
    console.warn(`Not placed${heading && ` (${heading})`}: ${text}`);
} catch (error) {
  const prefix = error instanceof ApiError ? `${error.code}: ` : '';
  console.error(prefix + (error instanceof Error ? error.message : String(error)));
  process.exitCode = 1;
}
