import { PROMPTS } from '../../src/data/content';
import { createEntry } from '../../src/domain/journalEntry';
import { formatId } from '../../src/stores/ids';

const DAY_MS = 86_400_000;
const FOUR_YEARS_MS = 1461 * DAY_MS;
const MOOD_CYCLE = [4, 2, 5, 3, null, 4, 3, 1, 3, 4, null, 2, 4];
const PARAGRAPHS = [
  'The group project. I keep rereading the chat like it will change if I look hard enough. I did my part, and it can wait until after lunch.',
  '“Everyone noticed I froze.” Really, two people looked up, and one of them nodded when I found my place again.',
  'Walked home the long way. Cold hands, clear head. Called home and talked about nothing for half an hour.',
  'Toast at the right shade. A seat on the bus. Finished the reading before the café closed.',
  'Snapped at my housemate about the dishes. It wasn’t about the dishes. I said sorry later and we watched something stupid together.',
  'Couldn’t sleep again. The rent, the essay, the rent. Wrote a list so my head could stop holding it.',
  'First shift without asking anyone where things go. Someone said thanks and meant it.',
];

function createText(index, minLength) {
  let text = PARAGRAPHS[index % PARAGRAPHS.length];
  for (let offset = 1; text.length < minLength; offset += 1) {
    text += `\n\n${PARAGRAPHS[(index + offset * 3) % PARAGRAPHS.length]}`;
  }
  return text;
}

/** Returns `count` entries, newest first, that end at `nowMs` and span at most four years. */
export function createSampleEntries({ count, nowMs, minLength = 0 }) {
  const intervalMs = Math.min(1.5 * DAY_MS, Math.floor(FOUR_YEARS_MS / count));
  return Array.from({ length: count }, (_, index) => {
    const timeMs = nowMs - index * intervalMs;
    const prompt = index % 3 === 2 ? undefined : PROMPTS[(index * 21) % PROMPTS.length];
    return {
      ...createEntry({ id: formatId(timeMs, 'sample'), nowMs: timeMs, prompt }),
      text: createText(index, minLength),
      mood: MOOD_CYCLE[index % MOOD_CYCLE.length],
      isStarred: index % 6 === 0,
    };
  });
}
