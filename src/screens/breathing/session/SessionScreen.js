import { useState } from 'react';

import { EVEN_BREATHING_ID, getContentItem } from '../../../data/content';
import { DEFAULT_ROUNDS, getRoundSec } from '../../../domain/breathing';
import { useGoBack } from '../../../hooks/useGoBack';
import { useStores } from '../../../hooks/useStores';
import { useXpeditionItem } from '../../../hooks/useXpeditionItem';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { ActiveSession } from './ActiveSession';
import { SessionCaution } from './SessionCaution';
import { SessionSummary } from './SessionSummary';

export function SessionScreen({ route: { params } }) {
  const { breathingSessions } = useStores();
  const goBack = useGoBack();
  // Switching to even breathing still ticks the Xpedition item that was opened.
  const { markItemDone } = useXpeditionItem(params.patternId);
  const [patternId, setPatternId] = useState(params.patternId);
  const [session, setSession] = useState(null);
  const pattern = getContentItem(patternId);
  const rounds = params.rounds ?? DEFAULT_ROUNDS;
  // Only the Breathing Room passes `rounds`, and it has already shown the caution.
  const showsCaution = pattern.caution !== null && params.rounds === undefined;

  function endSession(durationSec) {
    const completedRounds = Math.floor(durationSec / getRoundSec(pattern));
    if (completedRounds === 0) {
      goBack();
      return;
    }
    if (completedRounds === rounds) markItemDone();
    setSession(
      breathingSessions.append({ patternId, rounds: completedRounds, durationSec, feeling: null }),
    );
  }

  if (session) return <SessionSummary pattern={pattern} session={session} />;
  // The session's background is dark in both themes, and its controls need the matching colours.
  return (
    <ThemeProvider appearance="dark">
      <ActiveSession
        key={patternId}
        pattern={pattern}
        rounds={rounds}
        notice={
          showsCaution && (
            <SessionCaution
              caution={pattern.caution}
              onSwitchToEven={() => setPatternId(EVEN_BREATHING_ID)}
            />
          )
        }
        onEnd={endSession}
      />
    </ThemeProvider>
  );
}
