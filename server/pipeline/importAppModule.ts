const APP_SOURCE_URL = new URL('../../src/', import.meta.url);

/**
 * Imports a module of the app by its path under `src/`, so that the pipeline builds keys with the code
 * that looks them up. The server's compiler settings (rootDir, NodeNext) reject a static import.
 */
export function importAppModule(path: string): Promise<unknown> {
  return import(new URL(path, APP_SOURCE_URL).href);
}
