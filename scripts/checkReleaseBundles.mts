import { mkdir, readFile, stat } from 'node:fs/promises';
import { relative } from 'node:path';
import { execa } from 'execa';
import { HERMESC_PATH } from './hermesCompiler';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_SOURCE = /^(dev|test|e2e|scripts|server)[\\/]/;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  await execa({
    preferLocal: true,
  })`react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const projectPaths = sources.map(source => relative('.', source));
  if (!projectPaths.includes('App.tsx'))
    throw new Error(`${bundlePath}.map does not list App.tsx, so its paths cannot be checked`);
  const forbiddenPaths = projectPaths.filter(path => FORBIDDEN_SOURCE.test(path));
  if (forbiddenPaths.length > 0)
    throw new Error(`The ${platform} release bundle contains ${forbiddenPaths.join(', ')}`);

  await execa`${HERMESC_PATH} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  const { size } = await stat(`${bundlePath}.hbc`);
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}
