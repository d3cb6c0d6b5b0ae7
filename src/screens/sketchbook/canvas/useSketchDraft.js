import { useEffect, useRef, useState } from 'react';

import { createSketch, hasInk } from '../../../domain/sketch';
import { createHistory, recordChange, redoChange, undoChange } from '../../../domain/undoHistory';
import { useAutosave } from '../../../hooks/useAutosave';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';

/**
 * Holds and autosaves the sketch `sketchId`, or a new sketch, with its undo history. A new sketch
 * has no record while it is blank.
 */
export function useSketchDraft(sketchId) {
  const { appState, clock } = useServices();
  const { sketches } = useStores();
  const [storedSketch] = useState(() => sketches.getRecord(sketchId));
  const [sketch] = useState(
    () => storedSketch ?? createSketch({ id: sketches.createId(), nowMs: clock.now() }),
  );
  const [history, setHistory] = useState(() => createHistory(sketch.strokes));
  // Two changes can arrive before the next render.
  const latestHistoryRef = useRef(history);

  const isDisposable = (strokes) => !storedSketch && !hasInk(strokes);

  async function saveStrokes(strokes) {
    if (!isDisposable(strokes)) return sketches.save({ ...sketch, strokes });
    return sketches.getRecord(sketch.id) ? sketches.remove(sketch.id) : true;
  }

  const { status, schedule, flush, cancel } = useAutosave(saveStrokes, {
    isStored: Boolean(storedSketch),
  });

  useEffect(() => {
    if (storedSketch && sketches.hasFailedWrite(storedSketch.id)) schedule(storedSketch.strokes);
  }, [schedule, sketches, storedSketch]);

  const getStrokes = () => latestHistoryRef.current.present;

  function updateHistory(getNextHistory) {
    latestHistoryRef.current = getNextHistory(latestHistoryRef.current);
    setHistory(latestHistoryRef.current);
    schedule(getStrokes());
  }

  function addStroke(stroke) {
    updateHistory((current) => recordChange(current, [...current.present, stroke]));
    // Backgrounding ends a stroke, possibly after the autosave has reacted to it.
    if (appState.getCurrent() !== 'active') flush();
  }

  return {
    id: sketch.id,
    strokes: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    saveStatus: isDisposable(history.present) && status !== 'failed' ? 'idle' : status,
    addStroke,
    undo: () => updateHistory(undoChange),
    redo: () => updateHistory(redoChange),
    clear: () => updateHistory((current) => recordChange(current, [])),
    /** Autosaves a stroke that is still being drawn, without adding an undo step. */
    saveActiveStroke: (stroke) => schedule([...getStrokes(), stroke]),
    saveNow: flush,
    cancelSave: cancel,
    scheduleSave: () => schedule(getStrokes()),
  };
}
