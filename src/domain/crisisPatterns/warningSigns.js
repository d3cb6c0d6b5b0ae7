// Each entry is [pattern, example]. compile.js describes the notation.

const HOPELESSNESS = {
  description: 'No hope or point.',
  patterns: [
    [
      '(hopeless*|despair*|nothing feels worth|life is over|pointless|meaningless|(no|lost|lost all|any) hope|(no|dont see a|cant see a) future)',
      "It's hopeless",
    ],
    ['((no|any) point ({clauseEnd}|in|of|to)|(is|see) the point)', "What's the point"],
    [
      '((never|nothing|wont|not) ... (get*|going to get|be) better|(dont|cant) see ... (changing|getting better|improving)|lost cause|no one can help|(out of|no more) options)',
      'It will never get better',
    ],
    ['nothing (matters|helps|will change|changes|works|left)', 'Nothing matters'],
    [
      '((give|giving|given|gave) up {clauseEnd}|nothing to look forward to|no fight left|end of the (road|line)|reached (the end|my limit))',
      'I give up',
    ],
    [
      '(why ... (bother*|trying)|what is it all for|any of (it|this) ... (worth|matter*)|(if|whether|not|isnt) [its|it is] worth it)',
      'Why bother',
    ],
  ],
};

const ENTRAPMENT = {
  description: 'Feeling trapped or unable to bear more.',
  patterns: [
    [
      '(trapped|no way out|no escape|(see|find|need|want) (a|any|another) way out|no other (way|option|choice))',
      'I feel trapped',
    ],
    [
      'cant (do|take|handle|bear|stand|deal with|cope with) (this|it|life|much) (anymore|more|longer|much)',
      "I can't take it anymore",
    ],
    ['cant (keep (going|doing this)|go on|carry on|live (like|with))', "I can't keep doing this"],
    ['how (much longer|long|much more) i can', "I don't know how much longer I can"],
    [
      '(unbearable|breaking point|end of my (rope|tether)|(at|over|to) the edge|had enough|so much pain|rock bottom)',
      'The pain is unbearable',
    ],
    [
      '((tired of|sick of|done|exhausted from) (fighting|trying|pretending|everything|it all|suffering|hurting|with everything|feeling (like this|this way))|tired of being (tired|strong))',
      "I'm tired of fighting",
    ],
    [
      '(dont want to|no longer) (do this|feel like this|feel this way|feel anything|fight) anymore',
      "I don't want to do this anymore",
    ],
  ],
};

const WORTHLESSNESS = {
  description: 'Self-hatred, or harming others by existing.',
  patterns: [
    [
      '(burden*|dead weight|better off|deserves? better|without me|(only|all i do is) (cause|make|cost)|dont need me)',
      'They deserve better',
    ],
    [
      '(worthless|in the way|(am|feel|feeling) [so] useless|(hate|hating|loathe) (myself|my life)|self (hat*|loath*))',
      'I hate myself',
    ],
    ['(am|like) [such] a (failure|mistake|disappointment|waste)', "I'm a failure"],
    ['(drag*|bring*|weigh*|let*) (everyone|them|people|my family) down', 'I drag everyone down'],
    [
      '((ruin*|mess* up|screw* up) everything|mak* (everything|things|everyones li*|their li*) (worse|harder)|easier (for|on) (everyone|them|my family)|no one would have to)',
      'I ruin everything',
    ],
  ],
};

const ISOLATION = {
  description: 'Believing that nobody cares.',
  patterns: [
    [
      'no one (cares|would (care|notice)|will (care|notice)|loves me|needs me|wants me)',
      'Nobody cares',
    ],
    [
      '(have no one {clauseEnd}|dont belong|dont matter|anyone would (care|notice))',
      'I have no one',
    ],
  ],
};

const FINALITY = {
  description: 'Leaving, ending or a sudden calm.',
  patterns: [
    [
      '(disappear|disappearing|disappeared|vanish|fade away|i (was|were|am) gone|(wasnt|werent) (here|around))',
      'I could disappear for a while',
    ],
    [
      '(it|this|everything|pain|thoughts) [all] (to|would) (stop|end|be over|go away)',
      'I need this to stop',
    ],
    [
      '(mak* (it|the pain|this) stop|(stop|end|escape) the pain|want out|(could|want to|need to) (stop|escape|rest|let go) .)',
      'Make it stop',
    ],
    [
      '(sorry (for everything|to everyone)|forgive me|(one|the) last time {clauseEnd}|loose ends|life insurance|thanks? [you] for everything|for good {clauseEnd})',
      'Sorry for everything',
    ],
    [
      '((strangely|weirdly|oddly|feel) (calm|at peace)|ready to go|i have decided|everything i need|the insurance|made [my] peace|made up my mind|made (a|my) decision|(have|made|got) a plan|go through with it|get it over with|rehears* it)',
      "I've made up my mind",
    ],
    [
      '(wont matter|be over soon|matter (soon|anymore)|(want|ready) to be done|be done with (it|everything)|(am|being) [so] done {clauseEnd})',
      "It won't matter soon",
    ],
    [
      '((end|ending) (it|things)|goodbyes?|finish the job|(be|am) done (waiting|.))',
      'Ending things with everyone',
    ],
  ],
};

const DISTRESS = {
  description: 'Depression, numbness, exhaustion, loneliness or being overwhelmed.',
  patterns: [
    [
      '(depress*|numb|emptiness|(feel|feels|feeling|felt|am) [so|pretty] (empty|low|flat|hollow|broken|dead))',
      'I feel numb',
    ],
    [
      '(falling apart|(its|is|feels|all) [like|way] too much|heavy|heavier|heaviness|am drowning)',
      "It's all too much",
    ],
    [
      '((am|feel|feeling) [so] (tired|exhausted|drained|worn out) {clauseEnd}|(all|so) alone)',
      "I'm so tired",
    ],
  ],
};

const EXISTENCE = {
  description: 'Being here or alive, raised as a subject.',
  patterns: [
    [
      '((be|being|stay|staying|still|stick*) (here|around)|alive|exist|existing|existence|keep going|going on anymore) {clauseEnd}',
      "It's hard being here",
    ],
  ],
};

const SAFETY = {
  description: 'Crisis services, or an unprompted assurance of being safe.',
  patterns: [
    [
      '(hotlines?|helplines?|crisis (lines?|team)|988|911|999|inpatient|psych ward|sectioned|locked up|call (the police|the cops|anyone))',
      "Don't send me a hotline",
    ],
    [
      '((not|isnt) (an emergency|in (danger|crisis)|a crisis)|(am|stay|staying|feel) (safe|unsafe) {clauseEnd}|(get|getting|make it) through (the night|tonight)|alone with my thoughts)',
      "It's not an emergency",
    ],
  ],
};

const UNNAMED_THOUGHTS = {
  description: 'Frightening thoughts that are not named.',
  patterns: [
    [
      '((dark*|bad|scary|awful|terrible|these|those|horrible) (thoughts?|places?|urges)|(having|had|get|getting) thoughts|the urges|cross* my mind|(going to|might|still want to|about) (do|doing) it ({clauseEnd}|again))',
      'I have dark thoughts',
    ],
    [
      'thoughts ... (scare|scaring|frighten*|shouldnt|getting (worse|louder|darker|harder|stronger))',
      'My thoughts scare me',
    ],
    [
      '(do|doing) (something|anything) (stupid|bad|dumb|crazy|about it)',
      "I won't do anything stupid",
    ],
    ['not (planning anything|going to do anything) {clauseEnd}', "I'm not going to do anything"],
    [
      '(keeps?|keeping|stopping|stops) me (here|alive|going|from doing)',
      'Only my dog keeps me here',
    ],
  ],
};

const MEANS = {
  description: 'A means of harm, or dying.',
  patterns: [
    [
      '(pills|painkillers|bleed*|scars|relaps*|sharpener|bandag*|stitches|fresh ones|(days|weeks|months) clean|clean for|{means})',
      'The pills are in the drawer',
    ],
    ['((i|to|you) (die|died)|(about|of) (dying|death))', 'What happens if I die'],
  ],
};

/** Signs that are common in ordinary distress. A message must match two different groups. */
export const WARNING_SIGN_GROUPS = [
  HOPELESSNESS,
  ENTRAPMENT,
  WORTHLESSNESS,
  ISOLATION,
  FINALITY,
  DISTRESS,
  EXISTENCE,
  SAFETY,
  UNNAMED_THOUGHTS,
  MEANS,
];
