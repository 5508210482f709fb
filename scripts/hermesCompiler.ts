import { resolve } from 'node:path';

const BINARY_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const HERMESC_PATH = resolve(
  'node_modules/hermes-compiler/hermesc',
  BINARY_BY_PLATFORM[process.platform] ?? 'linux64-bin/hermesc',
);
