import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { getContentItem, PROMPTS } from '../../../src/data/content';
import { advanceTime, press, renderApp } from '../../renderApp';
import { buildEntry } from '../../support/seedData';
import {
  getInput,
  openNewEntry,
  openStoredEntry,
  readEntries,
  readTexts,
  selectMenuItem,
  typeText,
} from './helpers';

const PROMPT = getContentItem('prompt-loudest-worry');
const LIMIT_MESSAGE = /up to 20,000 characters/;

async function openPicker(entries = [buildEntry({ text: 'Stored' })]) {
  const app = await renderApp({ data: { journal: entries } });
  await press('Journal');
  await press('New entry');
  return app;
}

describe('editor', () => {
  test('counts words', async () => {
    await openNewEntry();
    await typeText('Three small\nwords ');
    expect(screen.getByText('3 words')).toBeOnTheScreen();
  });

  test('shows a character counter near the limit', async () => {
    await openNewEntry();
    await typeText('a'.repeat(19_000));
    expect(screen.getByText('19,000 / 20,000')).toBeOnTheScreen();
  });

  test('regression case 9: an emoji after 19,999 characters is refused whole', async () => {
    const text = 'a'.repeat(19_999);
    await openNewEntry();
    await typeText(text);
    await typeText(`${text}😀`);
    expect(getInput()).toHaveDisplayValue(text);
    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  test('regression case 9: an oversized paste in the middle leaves the text intact', async () => {
    await openNewEntry();
    await typeText('start end');
    await typeText(`start ${'x'.repeat(20_000)} end`);
    expect(getInput()).toHaveDisplayValue('start end');
    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  test('inserts a starter at the caret', async () => {
    await openStoredEntry(buildEntry({ prompt: PROMPT, text: 'First. Last.' }));
    fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: 7, end: 7 } } });
    await press('Stuck? Try a starter');
    await press('The one I keep coming back to is…');
    expect(getInput()).toHaveDisplayValue('First. The one I keep coming back to is Last.');
  });

  test('regression case 10: opening the keyboard scrolls to the caret once', async () => {
    await openStoredEntry(buildEntry({ text: 'Line\n'.repeat(200) }));
    const setSelection = jest.fn();
    screen.UNSAFE_getAllByType(TextInput).at(-1).instance.setSelection = setSelection;
    const [, onKeyboardShown] = KeyboardEvents.addListener.mock.calls.findLast(
      ([eventName]) => eventName === 'keyboardDidShow',
    );
    fireEvent(getInput(), 'focus');
    fireEvent(getInput(), 'selectionChange', {
      nativeEvent: { selection: { start: 995, end: 995 } },
    });
    onKeyboardShown();
    onKeyboardShown();
    expect(setSelection.mock.calls).toEqual([[995, 995]]);
  });

  test('regression case 11: the mood sheet shows its choices while typing', async () => {
    await openNewEntry();
    await typeText('Mid-sentence');
    await press('Add mood');
    expect(screen.getAllByRole('radio')).toHaveLength(5);
  });

  test('keeps an entry that has only a mood', async () => {
    const app = await openNewEntry();
    await press('Add mood');
    await press('Low', 'radio');
    await press('Done');
    expect(readEntries(app)).toMatchObject([{ mood: 2, text: '' }]);
  });

  test('stars an entry', async () => {
    const app = await openStoredEntry(buildEntry({ text: 'Stored' }));
    await selectMenuItem('Star this entry');
    await press('Done');
    expect(readEntries(app)).toMatchObject([{ isStarred: true }]);
  });

  test('"Undo my changes" restores the text as opened, after an autosave', async () => {
    const app = await openStoredEntry(buildEntry({ text: 'As opened' }));
    await typeText('');
    await advanceTime(3000);
    await selectMenuItem('Undo my changes');
    await press('Undo changes');
    await press('Done');
    expect(readTexts(app)).toEqual(['As opened']);
  });

  test('Undo after deleting restores the latest text', async () => {
    const app = await openNewEntry();
    await typeText('Not autosaved yet');
    await selectMenuItem('Delete entry');
    await press('Delete');
    await press('Undo');
    expect(readTexts(app)).toEqual(['Not autosaved yet']);
  });

  test('a double tap on Done closes only the editor', async () => {
    await openStoredEntry(buildEntry({ text: 'Stored' }));
    await typeText('Edited');
    const doneButton = screen.getByRole('button', { name: 'Done' });
    fireEvent.press(doneButton);
    fireEvent.press(doneButton);
    await advanceTime();
    expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
  });
});

describe('prompt picker', () => {
  test('stores the chosen prompt with the entry', async () => {
    const app = await openPicker();
    await press(PROMPT.body);
    await typeText('An answer');
    await press('Done');
    expect(readEntries(app)).toContainEqual(
      expect.objectContaining({ promptId: PROMPT.id, promptText: PROMPT.body, text: 'An answer' }),
    );
  });

  test('marks a prompt that was answered', async () => {
    await openPicker([buildEntry({ prompt: PROMPT, text: 'Stored' })]);
    expect(screen.getByRole('button', { name: /Answered before/ })).toHaveTextContent(
      new RegExp(PROMPT.body.slice(0, 20)),
    );
  });

  test('"Surprise me" opens a prompt of the selected topic', async () => {
    await openPicker();
    await press('Trauma', 'radio');
    await press('Surprise me');
    const shownPrompt = PROMPTS.find((prompt) => screen.queryByText(prompt.body));
    expect(shownPrompt.topics).toEqual(['trauma']);
  });
});
