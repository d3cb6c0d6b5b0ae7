import { useCallback, useState } from 'react';

/** Tracks the sketches of `recordsById` whose PNG must be rebuilt, and yields one at a time. */
export function useImageQueue(recordsById) {
  const [pendingIds, setPendingIds] = useState([]);
  const [failedIds, setFailedIds] = useState([]);

  const requestImage = useCallback((id) => {
    setPendingIds((ids) => (ids.includes(id) ? ids : [...ids, id]));
  }, []);

  /** `uri` is null when the PNG could not be written. */
  function finishImage(id, uri) {
    const removeId = (ids) => ids.filter((otherId) => otherId !== id);
    setPendingIds(removeId);
    setFailedIds((ids) => (uri ? removeId(ids) : [...removeId(ids), id]));
  }

  function retryFailedImages() {
    failedIds.forEach(requestImage);
    setFailedIds([]);
  }

  return {
    nextSketch: recordsById.get(pendingIds.find((id) => recordsById.has(id))),
    hasFailedImage: failedIds.some((id) => recordsById.has(id)),
    requestImage,
    finishImage,
    retryFailedImages,
  };
}
