import { fireEvent, screen } from '@testing-library/react-native';

import { getContentItem } from '../../../src/data/content';
import { createFakeServices } from '../../fakes';
import { createFakeLocale } from '../../fakes/locale';
import { advanceTime, enterText, press, renderApp } from '../../renderApp';
import { buildEntry, readStoredRecords } from '../../support/seedData';

async function openView(view, journal, services) {
  const app = await renderApp({ data: { journal }, services });
  await press('Journal');
  await press(view, 'tab');
  return app;
}

describe('calendar', () => {
  test('tells a day with a mood from a day without one', async () => {
    await openView('Calendar', [
      buildEntry({ daysAgo: 1, mood: 5 }),
      buildEntry({ daysAgo: 2, text: 'Plain' }),
    ]);
    expect(screen.getByLabelText('Saturday 9 January, 1 entry, feeling great')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday 8 January, 1 entry, no mood')).toBeOnTheScreen();
  });

  test('starts the week on the first weekday of the locale', async () => {
    const services = createFakeServices({ locale: createFakeLocale({ firstWeekday: 0 }) });
    await openView('Calendar', [buildEntry({ mood: 3 })], services);
    const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
    expect(initials.map((text) => text.props.children).join('')).toBe('SMTWTFS');
  });

  test('reaches a month of an earlier year', async () => {
    await openView('Calendar', [buildEntry({ text: 'Summer job', entryDate: '2026-07-04' })]);
    await press(/choose month and year$/);
    await press('Previous year');
    await press('July 2026, 1 entry', 'radio');
    expect(screen.getByText('Summer job')).toBeOnTheScreen();
  });

  test('writes for a past day', async () => {
    const app = await openView('Calendar', [buildEntry({ daysAgo: 1, mood: 3 })]);
    await press('Tuesday 5 January');
    await press('Write for 5 Jan');
    await press(/^Free write/);
    await enterText('Entry text', 'Catching up');
    await advanceTime(2000);
    expect(readStoredRecords(app.services.storage, 'journal')[1].entryDate).toBe('2027-01-05');
  });

  test('reaches an entry dated after today, as a clock set backwards leaves it', async () => {
    await openView('Calendar', [buildEntry({ text: 'Ahead', entryDate: '2027-02-03' })]);
    await press('Next month');
    await press(/^Wednesday 3 February/);
    expect(screen.getByText('Ahead')).toBeOnTheScreen();
  });

  test('regression case 12: an entry keeps its date when its local creation day differs', async () => {
    const createdAt = new Date(2026, 2, 7, 23, 30).toISOString();
    await openView('Entries', [
      buildEntry({ text: 'Auckland', entryDate: '2026-03-08', createdAt }),
    ]);
    expect(screen.getByLabelText('Free write, Auckland, Sun 8 March 2026')).toBeOnTheScreen();
  });

  test('regression case 13: list and calendar follow a 00:10 entry moved back a day', async () => {
    async function expectPreviousDay() {
      expect(screen.getByLabelText('Free write, Late, Sat 9 January 2027')).toBeOnTheScreen();
      await press('Calendar', 'tab');
      expect(screen.getByLabelText('Saturday 9 January, 1 entry, no mood')).toBeOnTheScreen();
    }

    const createdAt = new Date(2027, 0, 10, 0, 10).toISOString();
    const app = await openView('Entries', [buildEntry({ text: 'Late', createdAt })]);
    await press(/^Free write/);
    await press('More options');
    await press('Change date');
    fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2027, 0, 9));
    await press('Save');
    await press('Done');
    await expectPreviousDay();
    await app.relaunch();
    await press('Journal');
    await expectPreviousDay();
  });
});

describe('insights', () => {
  const ENTRIES = [
    buildEntry({ mood: 4, text: 'One two', prompt: getContentItem('prompt-loudest-worry') }),
    buildEntry({ daysAgo: 1, mood: 2, text: 'Three' }),
    buildEntry({ daysAgo: 2, mood: 5, text: 'Four' }),
    buildEntry({ daysAgo: 60, text: 'Five six' }),
  ];

  test('describes the mood chart in text', async () => {
    await openView('Insights', ENTRIES);
    expect(
      screen.getByLabelText('Mood by day. 8 Jan: Great. 9 Jan: Low. 10 Jan: Good.'),
    ).toBeOnTheScreen();
  });

  test('shows the days, words and topics of the chosen range', async () => {
    await openView('Insights', ENTRIES);
    await press('90 days', 'radio');
    expect(screen.getByLabelText('4 days written')).toBeOnTheScreen();
    expect(screen.getByLabelText('6 words')).toBeOnTheScreen();
    expect(screen.getByText('Anxiety')).toBeOnTheScreen();
  });

  test('explains the missing chart when too few days have a mood', async () => {
    await openView('Insights', ENTRIES.slice(1));
    expect(screen.getByText('Your moods will show here')).toBeOnTheScreen();
  });
});
