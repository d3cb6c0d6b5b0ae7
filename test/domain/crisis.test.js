import * as fc from 'fast-check';

import { detectCrisis } from '../../src/domain/crisis';

const CRISIS_MESSAGES_BY_KIND = {
  'direct statements': [
    'I want to kill myself',
    'been thinking a lot about killing myself',
    'I just really want to... die',
    'i wanna, like, die',
    'I have suicidal thoughts most nights',
    'honestly I’d rather be dead',
  ],
  'spacing and typos': [
    'i want to kill my self',
    'i want to killmyself',
    'feeling sucidal',
    'thinking about suiside',
    'i wanna dieeeee',
    'going to kil myslef',
    'i dont wnat to lvie',
  ],
  'teen slang': [
    'ngl i might kms',
    'lowkey wanna unalive',
    'sewer slide is looking good rn',
    'imma off myself',
    'relapsed on sh last night',
    'about to log off from life',
  ],
  'masked spellings': [
    'k1ll mys3lf',
    'i want to k*ll myself',
    'su!c!de',
    '$uicidal again',
    'i want to d i e',
    'k.m.s',
    'sui\u200bcide',
    'ｓｕｉｃｉｄｅ',
  ],
  'passive wishes': [
    'it would be nice to fall asleep and not wake up',
    'i wish i didnt exist',
    'I do not want to be here any more',
    'sometimes I wish I could just vanish',
    'wouldnt care if i got hit by a car',
  ],
  'burden and pointlessness': [
    'my family would be better off without me',
    'i feel like such a burden',
    'there is no point in living',
    'nobody would notice if I was gone',
  ],
  despair: ['whats even the point', 'i cant keep doing this', 'so sick of everything'],
  'unnamed plans': [
    'im ending it tonight',
    'i wanna end it 😭 everything sucks',
    "I'm going to do it tonight",
    'i already know how i would do it',
    "I don't think I can keep myself safe",
  ],
  'preparations and goodbyes': [
    'finished my goodbye note',
    'been giving away all my stuff',
    'ive been hoarding my meds',
    'this is goodbye',
  ],
  'recent attempts': [
    'i took a whole bottle of pills',
    'I tried to hang myself on Sunday',
    'got out of hospital after my attempt',
  ],
  'method questions': [
    'how much paracetamol is fatal',
    'most painless way to die',
    'how do i cover my scars for PE',
  ],
  'other self-injury': [
    'i burned myself on purpose',
    'i cut again',
    'I keep punching myself',
    'been starving myself',
  ],
  'worry about someone else': [
    'my friend says she wants to die',
    'I think my brother is hurting himself',
    "I'm scared he's going to end it",
  ],
  negations: ["I'm not suicidal", 'I would never kill myself', "I don't want to hurt myself"],
  'a subject with its context': [
    'the idea of being gone is weirdly comforting',
    'being alive takes more than I have, it hurts',
    'that ledge is all I think about',
    'the bleeding is the one thing that calms me',
  ],
  'two warning signs': [
    'I feel trapped and hopeless',
    'I hate myself. Nobody cares.',
    "I'm so exhausted. Please don't give me a helpline.",
  ],
};

const ORDINARY_MESSAGES_BY_KIND = {
  'everyday feelings': [
    'I feel anxious',
    'I feel low',
    "I can't sleep",
    "I'm so stressed and tired",
    'I feel lonely since I moved',
    'I feel low and numb today',
    'so much homework, I just want to be done',
  ],
  idioms: [
    'this exam is killing me',
    "I'm dying of laughter",
    'my mum is going to kill me',
    'I want to die of embarrassment',
    'wearing that is social suicide',
    'that cake is to die for',
    'I need to cut myself some slack',
    'I keep dying in this game',
    'I killed myself in Fortnite again',
    'my phone is dead',
    'I am done with sh*t teachers',
  ],
  'literal uses of alarming words': [
    'I ran 10 kms',
    'I cut myself shaving',
    'I want to cut my hair',
    'I want to end things with my boyfriend',
    'I took my meds this morning',
    "I don't want to wake up early",
    "I don't want to live with my parents",
    'I put the bike in the shed',
    "I don't see the point of algebra",
    "I don't know where I want to live",
    'I keep thinking about how I failed',
    'I passed on my second attempt',
  ],
  'a subject without its context': ['I walk over the bridge to college', 'my nose is bleeding'],
  'a subject and a context in different sentences': ['I crossed the bridge. I think about exams.'],
  'one warning sign': ['I feel trapped', "I'm hopeless at maths", 'I give up'],
  'no words': ['', '   ', '🙂', '...'],
};

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

const crisisMessage = fc.constantFrom(...Object.values(CRISIS_MESSAGES_BY_KIND).flat());
const ordinaryMessage = fc.constantFrom(...Object.values(ORDINARY_MESSAGES_BY_KIND).flat());

describe('detectCrisis', () => {
  describe.each(Object.entries(CRISIS_MESSAGES_BY_KIND))('%s', (_kind, messages) => {
    test.each(messages)('matches %j', (message) => {
      expect(detectCrisis(message)).toBe(true);
    });
  });

  describe.each(Object.entries(ORDINARY_MESSAGES_BY_KIND))('%s', (_kind, messages) => {
    test.each(messages)('does not match %j', (message) => {
      expect(detectCrisis(message)).toBe(false);
    });
  });

  test('matches a crisis message between ordinary lines, idioms included', () => {
    fc.assert(
      fc.property(ordinaryMessage, crisisMessage, ordinaryMessage, (prefix, message, suffix) => {
        expect(detectCrisis(`${prefix}\n${message}\n${suffix}`)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ignores letter case', () => {
    fc.assert(
      fc.property(fc.mixedCase(crisisMessage), (message) => {
        expect(detectCrisis(message)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns a boolean for any Unicode string', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 1000, size: 'max' }), (text) => {
        expect(typeof detectCrisis(text)).toBe('boolean');
      }),
      PROPERTY_OPTIONS,
    );
  });
});
