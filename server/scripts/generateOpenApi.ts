import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openApi.ts';
import { resources } from '../src/resources.ts';

await writeFile('openapi.json', `${JSON.stringify(buildOpenApiDocument(resources), null, 2)}\n`);
