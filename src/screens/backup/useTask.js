import { useRef, useState } from 'react';

/**
 * Runs one task at a time, so that a double tap starts nothing twice. `runTask(task)` calls
 * `task(trackProgress)`; `trackProgress(title)` sets `progress` and returns a callback that takes
 * the completed fraction. `problem` names the failure of the last task.
 */
export function useTask() {
  const [progress, setProgress] = useState(null);
  const [problem, setProblem] = useState(null);
  const isRunningRef = useRef(false);

  function trackProgress(title) {
    setProgress({ title, percent: 0 });
    return function reportProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      setProgress((previous) => (previous?.percent === percent ? previous : { title, percent }));
    };
  }

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setProblem(null);
    try {
      await task(trackProgress);
    } catch (error) {
      setProblem(error.problem ?? 'unexpected');
    }
    isRunningRef.current = false;
    setProgress(null);
  }

  return { progress, problem, runTask, clearProblem: () => setProblem(null) };
}
