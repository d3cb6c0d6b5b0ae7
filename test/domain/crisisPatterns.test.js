import { detectCrisis } from '../../src/domain/crisis';
import { compilePatterns } from '../../src/domain/crisisPatterns/compile';
import { CUE_PAIRS } from '../../src/domain/crisisPatterns/cuePairs';
import { CRISIS_GROUPS } from '../../src/domain/crisisPatterns/groups';
import { IDIOMS } from '../../src/domain/crisisPatterns/idioms';
import { normalizeMessage, splitSentences } from '../../src/domain/crisisPatterns/normalize';
import { WARNING_SIGN_GROUPS } from '../../src/domain/crisisPatterns/warningSigns';

function getEntries(groups) {
  return groups.flatMap((group) => group.patterns);
}

function getExamples(groups) {
  return getEntries(groups).map(([, example]) => example);
}

describe('crisis pattern examples', () => {
  test.each(getEntries([...CRISIS_GROUPS, ...WARNING_SIGN_GROUPS, IDIOMS]))(
    '%s matches %j',
    (pattern, example) => {
      expect(normalizeMessage(example)).toMatch(compilePatterns([[pattern, example]]));
    },
  );

  test.each(CUE_PAIRS.pairs)('%s and %s match %j', (subject, context, example) => {
    const message = normalizeMessage(example);

    expect(message).toMatch(compilePatterns([[subject]]));
    expect(message).toMatch(compilePatterns([[context]]));
  });

  test('no idiom suppresses a crisis example', () => {
    expect(getExamples(CRISIS_GROUPS).filter((example) => !detectCrisis(example))).toEqual([]);
  });

  test('no idiom example is detected as a crisis', () => {
    expect(getExamples([IDIOMS]).filter(detectCrisis)).toEqual([]);
  });
});

describe('normalizeMessage', () => {
  test.each([
    ['marks sentence boundaries', 'Hi! Bad day', ' . hi . bad day . '],
    ['marks pauses', 'Well... ok 😭 bye', ' . well , ok , bye . '],
    ['expands contractions', 'I’m gonna go', ' . i am going to go . '],
    ['contracts negations', 'I do not know', ' . i dont know . '],
    ['removes filler words', 'I just really tried', ' . i tried . '],
    ['corrects swapped letters', 'my lfie', ' . my life . '],
    ['merges pauses around a removed phrase', 'so, kind of, bad', ' . so , bad . '],
    ['removes accents', 'café', ' . cafe . '],
    ['keeps digits that mask no word', 'room 101b', ' . room 101b . '],
    ['keeps names of Object.prototype properties', 'constructor', ' . constructor . '],
  ])('%s', (_behavior, text, expected) => {
    expect(normalizeMessage(text)).toBe(expected);
  });
});

describe('splitSentences', () => {
  test('keeps a boundary marker at both ends of each sentence', () => {
    expect(splitSentences(' . hi . bad day . ')).toEqual([' . hi . ', ' . bad day . ']);
  });
});
