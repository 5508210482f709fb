import { useEffect, useRef, useState } from 'react';
import type { ResumeImportRequest, ResumeImportResult } from '../../../api/generated';
import { assertFileSize, importResume } from '../../../api/resumeImportApi';
import { useServices } from '../../../context/ServicesContext';

type ImportState =
  | { status: 'idle' }
  | { status: 'importing'; fileName: string | null }
  | { status: 'failed'; error: unknown; retry: () => Promise<void> };

interface ResumeImport {
  state: ImportState;
  importFile: () => Promise<void>;
  importText: (text: string) => Promise<void>;
  /** Aborts a pending request, or dismisses its error. */
  resetImport: () => void;
}

export function useResumeImport(onImported: (result: ResumeImportResult) => void): ResumeImport {
  const { api, documentPicker } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const isPickerOpenRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendRequest(
    fileName: string | null,
    buildRequest: () => Promise<ResumeImportRequest>,
  ): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'importing', fileName });
    try {
      const result = await importResume(api, await buildRequest(), controller.signal);
      if (!controller.signal.aborted) onImported(result);
    } catch (error) {
      if (!controller.signal.aborted)
        setState({ status: 'failed', error, retry: () => sendRequest(fileName, buildRequest) });
    }
  }

  async function importFile(): Promise<void> {
    // A second tap before the system's picker appears would reject one of the two calls.
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    try {
      const file = await documentPicker
        .pickDocument()
        .finally(() => (isPickerOpenRef.current = false));
      if (!file) return;
      if (file.sizeBytes !== null) assertFileSize(file.sizeBytes);
      await sendRequest(file.name, async () => ({
        encoding: 'base64',
        content: await file.readBase64(),
      }));
    } catch (error) {
      setState({ status: 'failed', error, retry: importFile });
    }
  }

  return {
    state,
    importFile,
    importText: content => sendRequest(null, () => Promise.resolve({ encoding: 'text', content })),
    resetImport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
