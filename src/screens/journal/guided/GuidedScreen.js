import { useState } from 'react';

import { getContentItem } from '../../../data/content';
import { useGoBack } from '../../../hooks/useGoBack';
import { useXpeditionItem } from '../../../hooks/useXpeditionItem';
import { useEntryDraft } from '../editor/useEntryDraft';
import { GuidedCompletion } from './GuidedCompletion';
import { GuidedIntroduction } from './GuidedIntroduction';
import { GuidedReview } from './GuidedReview';
import { GuidedStep } from './GuidedStep';

function GuidedEntry({ params }) {
  const goBack = useGoBack();
  const draft = useEntryDraft(params);
  const { entry, changeEntry } = draft;
  const { markItemDone } = useXpeditionItem(entry.promptId);
  const [showsCompletion, setShowsCompletion] = useState(false);
  const [editedStepIndex, setEditedStepIndex] = useState(null);
  const guide = getContentItem(entry.promptId);

  function completeEntry() {
    changeEntry({ isComplete: true });
    draft.saveNow();
    markItemDone();
    setShowsCompletion(true);
  }

  if (!entry.isComplete) {
    return (
      <GuidedStep
        draft={draft}
        guide={guide}
        stepIndex={entry.stepIndex}
        onFinish={completeEntry}
      />
    );
  }
  if (showsCompletion) {
    const showReview = () => setShowsCompletion(false);
    return <GuidedCompletion draft={draft} guide={guide} onReview={showReview} onDone={goBack} />;
  }
  if (editedStepIndex !== null) {
    const showReview = () => setEditedStepIndex(null);
    return (
      <GuidedStep draft={draft} guide={guide} stepIndex={editedStepIndex} onFinish={showReview} />
    );
  }
  return <GuidedReview draft={draft} onEditAnswer={setEditedStepIndex} onDone={goBack} />;
}

/** Runs any guided journal from its data. A stored entry opens without the introduction. */
export function GuidedScreen({ route }) {
  const [entryParams, setEntryParams] = useState(route.params.entryId ? route.params : null);
  if (entryParams) return <GuidedEntry params={entryParams} />;
  return (
    <GuidedIntroduction
      guide={getContentItem(route.params.promptId)}
      onStart={() => setEntryParams(route.params)}
      onResume={(entry) => setEntryParams({ entryId: entry.id })}
    />
  );
}
