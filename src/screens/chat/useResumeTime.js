import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getResumeTime } from '../../domain/chatUsage';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';

/** Returns when sending resumes in epoch milliseconds, or null below the hourly limit. */
export function useResumeTime() {
  const { chatUsage } = useStores();
  const usage = useStore(chatUsage, (state) => state.value);
  const nowMs = useNow(Number);

  useEffect(() => {
    chatUsage.refresh();
  }, [chatUsage, nowMs]);

  return getResumeTime(usage, nowMs);
}
