import { useStore } from 'zustand';

import { useEngine } from './useEngine';

/** Returns a fraction from 0 to 1. A progress step renders only this hook's caller. */
export function useUploadProgress(photoId) {
  return useStore(useEngine().delivery.store, (state) => state.progressByPhotoId[photoId] ?? 0);
}
