import { compilePatterns } from './crisisPatterns/compile';
import { CRISIS_GROUPS } from './crisisPatterns/groups';
import { IDIOMS } from './crisisPatterns/idioms';
import { normalizeMessage } from './crisisPatterns/normalize';
import { WARNING_SIGN_GROUPS } from './crisisPatterns/warningSigns';

const MIN_WARNING_SIGN_COUNT = 2;

// A word that no pattern contains, so that the words around an idiom do not become adjacent.
const IDIOM_PLACEHOLDER = ' idiom';

let cachedMatchers;

function compileGroup(group) {
  return compilePatterns(group.patterns);
}

// Compilation is deferred to the first call to keep it out of app start-up.
function getMatchers() {
  cachedMatchers ??= {
    idioms: compilePatterns(IDIOMS.patterns, 'g'),
    crisisGroups: CRISIS_GROUPS.map(compileGroup),
    warningSignGroups: WARNING_SIGN_GROUPS.map(compileGroup),
  };
  return cachedMatchers;
}

/**
 * Returns true when `text` suggests a risk of suicide or self-harm: it matches one crisis group,
 * or two different warning-sign groups. A negation does not suppress a match.
 */
export function detectCrisis(text) {
  const { idioms, crisisGroups, warningSignGroups } = getMatchers();
  const message = normalizeMessage(text).replace(idioms, IDIOM_PLACEHOLDER);
  const matchesMessage = (regex) => regex.test(message);

  return (
    crisisGroups.some(matchesMessage) ||
    warningSignGroups.filter(matchesMessage).length >= MIN_WARNING_SIGN_COUNT
  );
}
