import { compilePatterns } from './crisisPatterns/compile';
import { CUE_PAIRS } from './crisisPatterns/cuePairs';
import { CRISIS_GROUPS } from './crisisPatterns/groups';
import { IDIOMS } from './crisisPatterns/idioms';
import { normalizeMessage, splitSentences } from './crisisPatterns/normalize';
import { WARNING_SIGN_GROUPS } from './crisisPatterns/warningSigns';

const MIN_WARNING_SIGN_COUNT = 2;

// A word that no pattern contains, so that the words around an idiom do not become adjacent.
const IDIOM_PLACEHOLDER = ' idiom';

let cachedMatchers;

function compileGroup(group) {
  return compilePatterns(group.patterns);
}

function compileCuePair([subject, context]) {
  return [compilePatterns([[subject]]), compilePatterns([[context]])];
}

// Compilation is deferred to the first call to keep it out of app start-up.
function getMatchers() {
  cachedMatchers ??= {
    idioms: compilePatterns(IDIOMS.patterns, 'g'),
    crisisGroups: CRISIS_GROUPS.map(compileGroup),
    cuePairs: CUE_PAIRS.pairs.map(compileCuePair),
    warningSignGroups: WARNING_SIGN_GROUPS.map(compileGroup),
  };
  return cachedMatchers;
}

/**
 * Returns true when `text` suggests a risk of suicide or self-harm: it matches one crisis group,
 * one cue pair within a sentence, or two different warning-sign groups. A negation does not
 * suppress a match.
 */
export function detectCrisis(text) {
  const { idioms, crisisGroups, cuePairs, warningSignGroups } = getMatchers();
  const message = normalizeMessage(text).replace(idioms, IDIOM_PLACEHOLDER);
  const matchesMessage = (regex) => regex.test(message);
  const containsCuePair = (sentence) =>
    cuePairs.some(([subject, context]) => subject.test(sentence) && context.test(sentence));

  return (
    crisisGroups.some(matchesMessage) ||
    splitSentences(message).some(containsCuePair) ||
    warningSignGroups.filter(matchesMessage).length >= MIN_WARNING_SIGN_COUNT
  );
}
