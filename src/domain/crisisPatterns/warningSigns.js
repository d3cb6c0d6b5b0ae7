// Each entry is [pattern, example]. compile.js describes the notation.

const HOPELESSNESS = {
  description: 'No hope or point.',
  patterns: [
    [
      '(hopeless*|despair*|nothing feels worth|pointless|meaningless|(no|lost|lost all|any) hope|(no|dont see a|cant see a) future)',
      "It's hopeless",
    ],
    ['(no|the|any) point ({clauseEnd}|in|of|to)', "What's the point"],
    ['(never|nothing|wont|not) ... (get*|going to get|be) better', 'It will never get better'],
    ['nothing (matters|helps|will change|changes|works|left)', 'Nothing matters'],
    ['(give|giving|given|gave) up {clauseEnd}', 'I give up'],
    [
      '(why bother|whats it all for|any of (it|this) ... (worth|matter*)|worth it anymore)',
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
      '(unbearable|breaking point|end of my (rope|tether)|had enough|so much pain|rock bottom)',
      'The pain is unbearable',
    ],
    [
      '(tired of|sick of|done|exhausted from) (fighting|trying|pretending|everything|it all|suffering|hurting|with everything)',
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
    ['(burden*|dead weight|better off|deserves? better|without me)', 'They deserve better'],
    [
      '(worthless|in the way|(am|feel|feeling) [so] useless|(hate|hating|loathe) (myself|my life)|self (hat*|loath*))',
      'I hate myself',
    ],
    ['(am|like) [such] a (failure|mistake|disappointment|waste)', "I'm a failure"],
    ['(drag*|bring*|weigh*|let*) (everyone|them|people|my family) down', 'I drag everyone down'],
    ['(ruin*|mess* up|screw* up) everything', 'I ruin everything'],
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
      '(have no one {clauseEnd}|all alone|dont belong|dont matter|anyone would (care|notice))',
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
    ['(make (it|the pain|this) stop|(stop|end|escape) the pain|want out|way out)', 'Make it stop'],
    [
      '(goodbye|sorry for everything|forgive me|one last time|the last time i|loose ends|life insurance)',
      'Sorry for everything',
    ],
    [
      '(strangely calm|ready to go|i have decided|everything i need|the insurance|made (my )?peace|made up my mind|made (a|my) decision|(have|made|got) a plan|go through with it)',
      "I've made up my mind",
    ],
    [
      '(wont matter|be over soon|matter (soon|anymore)|(want|ready) to be done|be done with (it|everything)|am [so] done {clauseEnd})',
      "It won't matter soon",
    ],
    ['(end|ending) (it|things)', 'Ending things with everyone'],
  ],
};

const DEPRESSED_MOOD = {
  description: 'Depression, numbness or being overwhelmed.',
  patterns: [
    [
      '(depress*|numb|emptiness|(feel|feels|feeling|felt|am) [so|pretty] (empty|low|hollow|broken|dead inside))',
      'I feel numb',
    ],
    [
      '(falling apart|(its|is|feels|all) [like|way] too much|so heavy|am drowning|barely (hanging|holding) on)',
      "It's all too much",
    ],
  ],
};

const UNNAMED_THOUGHTS = {
  description: 'Frightening thoughts that are not named.',
  patterns: [
    [
      '(dark*|bad|scary|awful|terrible|these|those|horrible) (thoughts?|places?|urges)',
      'I have dark thoughts',
    ],
    [
      'thoughts ... (scare|scaring|frighten*|shouldnt|getting (worse|louder|darker))',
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
      '(pills|painkillers|bleed*|scars|relaps*|(a|the|my|his|dads) {weapon}|(the|a|that) (bridge|roof|ledge|tracks))',
      'The pills are in the drawer',
    ],
    ['(i|to) (die|died)', 'What happens if I die'],
  ],
};

/** Signs that are common in ordinary distress. A message must match two different groups. */
export const WARNING_SIGN_GROUPS = [
  HOPELESSNESS,
  ENTRAPMENT,
  WORTHLESSNESS,
  ISOLATION,
  FINALITY,
  DEPRESSED_MOOD,
  UNNAMED_THOUGHTS,
  MEANS,
];
