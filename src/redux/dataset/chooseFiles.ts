import type { Dataset, DatasetManifest } from '../../api/generated';

export type FileName = keyof Dataset;

function listFileNames({ fileHashes }: DatasetManifest): FileName[] {
  return Object.keys(fileHashes) as FileName[];
}

/**
 * The files to take from the server instead of the bundle. The statistics files refer to each other,
 * so one date decides for all of them; the rates have their own.
 */
export function chooseFiles(bundled: DatasetManifest, served: DatasetManifest): FileName[] {
  return listFileNames(bundled).filter(name => {
    const dateField = name === 'currencies' ? 'ratesDate' : 'statisticsMonth';
    return (
      served.fileHashes[name] !== bundled.fileHashes[name] &&
      served[dateField] >= bundled[dateField]
    );
  });
}
