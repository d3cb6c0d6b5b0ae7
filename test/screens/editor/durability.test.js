import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { WRITE_METHODS } from '../../fakes';
import { advanceTime } from '../../renderApp';
import { buildEntry } from '../../support/seedData';
import { getInput, openFromJournal, openStoredEntry, readTexts, typeText } from './helpers';

const ENTRY = buildEntry({ text: 'Start' });

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('type'),
      text: fc.string({ unit: 'grapheme', minLength: 1 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('wait'), durationMs: fc.nat(2500) }) },
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constantFrom('background', 'relaunch', 'failWrites', 'delayWrites', 'recover'),
    }),
  },
);

/** Returns the function that performs each step kind on `app`. */
function createStepRunners(app) {
  const { storage } = app.services;
  const releaseCallbacks = [];
  const releaseWrites = () => releaseCallbacks.splice(0).forEach((release) => release());
  return {
    type: ({ text }) => typeText(getInput().props.value + text),
    wait: ({ durationMs }) => advanceTime(durationMs),
    failWrites: () => storage.failCalls(WRITE_METHODS),
    delayWrites: () => releaseCallbacks.push(storage.holdCalls(WRITE_METHODS)),
    async recover() {
      storage.stopFailing();
      releaseWrites();
      await advanceTime();
    },
    async background() {
      await app.changeAppState('background');
      await app.changeAppState('active');
    },
    async relaunch() {
      releaseWrites();
      await app.relaunch();
      await openFromJournal(ENTRY);
    },
  };
}

test('no sequence of edits, relaunches and write failures loses text reported as saved', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 16 }),
    async (steps) => {
      const app = await openStoredEntry(ENTRY);
      const stepRunners = createStepRunners(app);
      let savedText = ENTRY.text;
      for (const step of steps) {
        await stepRunners[step.kind](step);
        if (screen.queryByText('Saved on this phone')) savedText = getInput().props.value;
        // Steps only append, so storage holds the saved text when its text starts with it.
        expect(readTexts(app)[0].slice(0, savedText.length)).toBe(savedText);
      }
      screen.unmount();
    },
  );
  await fc.assert(property, { seed: 20_270_110, numRuns: 12 });
});
