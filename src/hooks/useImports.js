import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { exportVehicles, getImport, listImports, previewImport, startImport } from '../api/imports';
import { useDevice } from '../context/DeviceContext';
import { getLocalDate } from '../utils/dates';
import { isImportActive } from '../utils/imports';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';

const POLL_INTERVAL_MS = 1000;
const MAX_FILE_BYTES = 50 * 1024 * 1024;
const DEFAULT_OPTIONS = {
  columnMapping: {},
  pricesIncludeDocFee: false,
  checkDigitOverride: false,
};

export function useRecentImports() {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  return useQuery({
    queryKey: ['locations', location.id, 'imports'],
    queryFn: () => listImports(client, location.id),
    refetchInterval: ({ state }) => (state.data?.some(isImportActive) ? POLL_INTERVAL_MS : false),
  });
}

export function useImportProgress(importId) {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  return useQuery({
    queryKey: ['locations', location.id, 'imports', importId],
    queryFn: () => getImport(client, importId),
    refetchInterval: ({ state }) => (isImportActive(state.data) ? POLL_INTERVAL_MS : false),
  });
}

/**
 * Holds the file under review. `draft` is `{file, options, preview}` or null. It changes only when
 * a preview arrives, so an import always runs with the options whose result is on the screen.
 */
export function useImportDraft({ onStarted }) {
  const client = useApiClient();
  const { documentPicker } = useDevice();
  const { location } = useCurrentLocation();
  const [draft, setDraft] = useState(null);

  async function loadPreview(file, options) {
    const preview = await previewImport(client, location.id, file, options);
    return { file, options, preview };
  }

  const fileChoice = useMutation({
    mutationFn: async () => {
      const file = await documentPicker.pickFile();
      if (file?.size > MAX_FILE_BYTES) {
        throw new Error('This file is too large. The limit is 50 MB.');
      }
      return file && loadPreview(file, DEFAULT_OPTIONS);
    },
    onSuccess: setDraft,
    gcTime: 0,
  });

  const optionChange = useMutation({
    mutationFn: (changes) => loadPreview(draft.file, { ...draft.options, ...changes }),
    onSuccess: (changed) =>
      setDraft((current) => (current?.file === changed.file ? changed : current)),
    gcTime: 0,
  });

  const submission = useMutation({
    mutationFn: () => startImport(client, location.id, draft.file, draft.options),
    onSuccess: ({ importId }) => {
      setDraft(null);
      onStarted(importId);
    },
  });

  return { draft, fileChoice, optionChange, submission, discardDraft: () => setDraft(null) };
}

/** Returns a mutation that downloads the location's vehicles and opens the share sheet. */
export function useVehicleExport() {
  const client = useApiClient();
  const { sharing } = useDevice();
  const { location } = useCurrentLocation();
  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        name: `${location.name} inventory ${getLocalDate(location.timezone)}.csv`,
        mimeType: 'text/csv',
        text: await exportVehicles(client, location.id),
      }),
  });
}
