import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../context/ServicesContext';
import { createRuntime, type Runtime } from '../../redux/createRuntime';
import { InvalidStorageError, quarantineInvalidValues } from '../../redux/storage/loadStoredState';
import type { Services } from '../../services/types';
import { LaunchScreen } from './LaunchScreen';
import { StorageErrorScreen } from './StorageErrorScreen';

type LoadResult = { context: Services & Runtime } | { error: unknown };

async function loadRuntime(
  services: Services,
  invalidStorage?: InvalidStorageError,
): Promise<LoadResult> {
  try {
    if (invalidStorage) await quarantineInvalidValues(services.storage, invalidStorage);
    return { context: { ...services, ...(await createRuntime(services)) } };
  } catch (error) {
    return { error };
  }
}

/** Renders `children` once the device's stored state is loaded. */
export function RuntimeLoader({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [result, setResult] = useState<LoadResult | null>(null);
  useEffect(() => {
    void loadRuntime(services).then(setResult);
  }, [services]);

  function reload(invalidStorage?: InvalidStorageError): void {
    setResult(null);
    void loadRuntime(services, invalidStorage).then(setResult);
  }

  if (!result) return <LaunchScreen />;
  if ('error' in result) {
    const invalidStorage = result.error instanceof InvalidStorageError ? result.error : undefined;
    return (
      <StorageErrorScreen
        invalidValueCount={Object.keys(invalidStorage?.invalidEntries ?? {}).length}
        onRetry={() => reload()}
        onQuarantine={() => reload(invalidStorage)}
      />
    );
  }
  return (
    <ServicesContext value={result.context}>
      <Provider store={result.context.store}>{children}</Provider>
    </ServicesContext>
  );
}
