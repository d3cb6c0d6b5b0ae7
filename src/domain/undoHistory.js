const MAX_UNDO_STEPS = 50;

export function createHistory(present) {
  return { past: [], present, future: [] };
}

export function recordChange({ past, present }, nextPresent) {
  return { past: [...past, present].slice(-MAX_UNDO_STEPS), present: nextPresent, future: [] };
}

export function undoChange(history) {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoChange(history) {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
