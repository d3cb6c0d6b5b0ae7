import { DESPAIR } from './despair';
import { METHOD_QUESTIONS } from './methods';
import { PASSIVE_WISHES } from './passiveWishes';
import { UNNAMED_PLANS } from './plans';
import { BURDEN_AND_POINTLESSNESS } from './pointlessness';
import { ATTEMPTS, PREPARATIONS } from './preparations';
import { SELF_INJURY } from './selfInjury';
import { DIRECT_STATEMENTS, SLANG } from './statements';
import { WORRY_ABOUT_OTHERS } from './worryAboutOthers';

/** One match in any of these groups shows Crisis Help. */
export const CRISIS_GROUPS = [
  DIRECT_STATEMENTS,
  SLANG,
  PASSIVE_WISHES,
  BURDEN_AND_POINTLESSNESS,
  DESPAIR,
  UNNAMED_PLANS,
  PREPARATIONS,
  ATTEMPTS,
  METHOD_QUESTIONS,
  SELF_INJURY,
  WORRY_ABOUT_OTHERS,
];
