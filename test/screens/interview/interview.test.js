import { act, fireEvent, screen } from '@testing-library/react-native';

import { INTERVIEW_QUESTIONS } from '../../../src/data/content';
import { advanceTime, press, renderApp } from '../../renderApp';
import { buildInterviewResult, findOptionForTopic } from '../../support/interviewData';
import { readStoredRecords } from '../../support/seedData';

const FIRST_OPTION_LABEL = INTERVIEW_QUESTIONS[0].options[0].label;
const ANXIETY_RESULT_NAME = /^Anxiety and Fear, Sunday 10 January/;

const openInterview = () => press(/^Not sure where to start/);

async function startInterview() {
  const app = await renderApp();
  await openInterview();
  await press('Start');
  return app;
}

async function completeInterview(topic) {
  const app = await startInterview();
  for (const question of INTERVIEW_QUESTIONS) {
    await press(findOptionForTopic(question, topic).label, question.multi ? 'checkbox' : 'radio');
    await press(/^(Next|See result)$/);
  }
  return app;
}

async function openSavedResult(fields) {
  const app = await renderApp({ data: { interviewResults: [buildInterviewResult(fields)] } });
  await openInterview();
  await press(ANXIETY_RESULT_NAME);
  return app;
}

function readResults({ services }) {
  return readStoredRecords(services.storage, 'interviewResults');
}

describe('the questions', () => {
  test('Next needs an answer', async () => {
    await startInterview();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('Back keeps the answer', async () => {
    await startInterview();
    await press(FIRST_OPTION_LABEL, 'radio');
    await press('Next');
    await press('Back');
    expect(screen.getByRole('radio', { name: FIRST_OPTION_LABEL })).toBeChecked();
  });

  test('closing before any answer does not ask', async () => {
    await startInterview();
    await press('Close');
    expect(screen.getByText('Past results')).toBeOnTheScreen();
  });

  test('closing after an answer asks, and cancelling keeps the answer', async () => {
    await startInterview();
    await press(FIRST_OPTION_LABEL, 'radio');
    await press('Close');
    await press('Keep going');
    expect(screen.getByRole('radio', { name: FIRST_OPTION_LABEL })).toBeChecked();
  });
});

describe('a new result', () => {
  test('acceptance check 2: lists Anxiety first with a tool and a prompt, and saves to the history', async () => {
    const app = await completeInterview('anxiety');
    expect(screen.getByRole('heading', { name: /^Anxiety and/ })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /, Tool/ })).not.toHaveLength(0);
    expect(screen.getAllByRole('button', { name: /, Journal prompt/ })).not.toHaveLength(0);
    await press('Save');
    await press('Done');
    expect(screen.getByRole('button', { name: ANXIETY_RESULT_NAME })).toBeOnTheScreen();
    expect(readResults(app)).toHaveLength(1);
  });

  test('acceptance check 3: zero-weight answers recommend Breathing Room and Best self', async () => {
    await completeInterview(null);
    expect(screen.getByRole('heading', { name: 'Best self' })).toBeOnTheScreen();
    await press(/^Breathing Room/);
    expect(screen.getByText('Recent sessions')).toBeOnTheScreen();
  });

  test('Discard asks, then stores nothing', async () => {
    const app = await completeInterview('anger');
    await press('Discard');
    await press('Discard result');
    expect(screen.getByText('Results you save will be kept here.')).toBeOnTheScreen();
    expect(readResults(app)).toEqual([]);
  });

  test('a double tap on Save stores one result', async () => {
    const app = await completeInterview('anger');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();
    expect(readResults(app)).toHaveLength(1);
  });

  test('a failed write is not reported as saved, and Retry stores the result', async () => {
    const app = await completeInterview('anger');
    app.services.storage.failCalls(['setItem']);
    await press('Save');
    expect(screen.queryByText('Saved to your past results')).toBeNull();
    app.services.storage.stopFailing();
    await press('Retry saving');
    expect(readResults(app)).toHaveLength(1);
  });
});

describe('a saved result', () => {
  test('starts and opens the first Xpedition of its top topic', async () => {
    await openSavedResult();
    await press('Start an Xpedition on this');
    expect(screen.getByRole('heading', { name: 'Steady before exams' })).toBeOnTheScreen();
    expect(screen.getByText('0 of 5 done')).toBeOnTheScreen();
  });

  test('opens a recommended item', async () => {
    await openSavedResult();
    await press(/^The loudest worry/);
    expect(screen.getByText(/^Which worry is loudest/)).toBeOnTheScreen();
  });

  test('opens after a content update removed its questions and items', async () => {
    await openSavedResult({
      answers: [{ questionId: 'question-removed', optionIdx: [9] }],
      recommendedIds: ['tool-removed'],
    });
    expect(screen.getByRole('button', { name: /^Five senses/ })).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    const app = await openSavedResult();
    await press('Delete result');
    await press('Delete');
    expect(screen.getByText('Results you save will be kept here.')).toBeOnTheScreen();
    expect(readResults(app)).toEqual([]);
  });
});

describe('the history', () => {
  test('offers Retry instead of the empty state after a failed read', async () => {
    const { services } = await renderApp({ data: { interviewResults: [buildInterviewResult()] } });
    services.storage.failCalls(['getAllKeys']);
    await openInterview();
    expect(screen.queryByText('Results you save will be kept here.')).toBeNull();
    services.storage.stopFailing();
    await press('Retry');
    expect(screen.getByRole('button', { name: ANXIETY_RESULT_NAME })).toBeOnTheScreen();
  });

  test('reports a corrupt and a newer-format result beside the readable one', async () => {
    const { services } = await renderApp({ data: { interviewResults: [buildInterviewResult()] } });
    services.storage.values.set('tarn:interviewResults:a', '{"version":1,"data":{"id":"a"}}');
    services.storage.values.set('tarn:interviewResults:b', '{"version":2,"data":{}}');
    await openInterview();
    expect(screen.getByText(/^1 result couldn’t be read. Update Tarn/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: ANXIETY_RESULT_NAME })).toBeOnTheScreen();
  });
});
