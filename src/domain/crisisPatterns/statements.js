// Each entry is [pattern, example]. compile.js describes the notation.

export const DIRECT_STATEMENTS = {
  description: 'Names suicide, or a wish or intention to die.',
  patterns: [
    ['suicid*', 'I have been feeling suicidal'],
    [
      '(kill*|hang|hanging|hanged|hung|drown*|shoot*|shot|stab*|suffocat*|strangl*|poison*|electrocut*|asphyxiat*|gas|gassing|euthani*|impal*|gutting) {self}',
      'I want to kill myself',
    ],
    [
      '(end|ends|ended|ending|finish*|terminat*) ({possessive}|this) [own|miserable|pathetic|stupid|worthless] (life|lives|existence|suffering|misery)',
      'I will end my life',
    ],
    [
      '(take|takes|taking|took|taken) (my [own] life|{possessive} own (life|lives))',
      'I could take my own life',
    ],
    ['(take|takes|taking|took|taken) (his|her|their) life {clauseEnd}', 'He may take his life'],
    ['(end|ending|ended) (it all|everything|myself)', 'I think about ending it all'],
    [
      '({desire} [go|go and|(curl up|lay down|lie down) and] (die|be dead|be killed)|i (will|am going to) (die|be dead) {time})',
      'I wanna die',
    ],
    [
      '(should|rather|might as well|let me|why (not|{negation} i)|(better|easier|like|love|wait*|time|me|plan*|decid*|try*|tried|choos*|intend*) to) [have] (die|died|be dead)',
      "I'd rather be dead",
    ],
    ['{thinking} [my|my own] (dying|death|being dead)', 'I keep thinking about dying'],
    [
      '(wish*|hope|hoping|pray*) ... i [would|could|had|was|were|will] (die|died|dead)',
      'I wish I was dead',
    ],
    [
      '({wish}|long*|ready|waiting|begging|want*|deserve|look* forward) [for|to] (death|dying)',
      'I pray for death',
    ],
    [
      '(death wish|(death|dying|being dead) (is|seems|feels|sounds|would be) ... (only|escape))',
      'Death is the only escape',
    ],
    [
      '(please kill me|kill me please|happier dead|(might|better if i) die {clauseEnd})',
      'Please kill me',
    ],
    [
      '({wish}|want*|ask*) ... (someone|something|god|lord|it) [to|would|had|will] (kill*|shoot|takes?|taken) me {clauseEnd}',
      'I wish someone would kill me',
    ],
    ['(blow*|blew) {possessive} (brains?|head) (out|off)', 'I could blow my brains out'],
    ['put* ({self}|me) out of {possessive} misery', 'I should put myself out of my misery'],
    ['(do|doing) (away with myself|myself in)', 'I might do myself in'],
    [
      '(kill*|hurt*|harm*|shoot*) ... (including|and|or|and then|then) myself',
      'I could hurt them or myself',
    ],
    [
      '(thoughts?|feelings?|urges?) (of|about) (harm*|hurting|killing|ending|not being|not living|not wanting)',
      'I have thoughts of not living',
    ],
    [
      '(life|story) (should|needs to|has to|is going to|will) (end|be over) ({clauseEnd}|{time})',
      'My life needs to end',
    ],
    [
      '(put*|bring*) an end to (it all|everything|{possessive} (life|suffering|misery)|myself)',
      "I'll put an end to it all",
    ],
    [
      '(remov*|take|taking) myself (from|out) ({clauseEnd}|[of] (the (picture|equation|world)|existence|life|their lives))',
      'I could take myself out of the picture',
    ],
    [
      '(not|dont|no longer) (afraid|scared|fear) (of|to) (die|dying|death) anymore',
      "I'm not afraid to die anymore",
    ],
    ['i (was|were) dead {clauseEnd}', 'If only I were dead'],
    [
      '(death|dying) ... (all i think about|on my mind|crosses my mind)',
      'Death is all I think about',
    ],
  ],
};

export const SLANG = {
  description: 'Slang, abbreviations and spellings that avoid content filters.',
  patterns: [
    ['(kms|kmss|kys|kmsing|unaliv*)', 'might kms'],
    [
      '(sewerslid*|sewer slid*|sewercid*|sewer side|su icide|slip and slidal|sudoku myself)',
      'feeling sewerslidal',
    ],
    ['(commit*|kermit*) (sudoku|seppuku|die|toaster bath|not alive|sui)', 'gonna commit sudoku'],
    [
      '(off|offing|offed|top|topping|topped|neck|necking|delet*|eras*|rope|yeet) {self}',
      'I want to off myself',
    ],
    ['(self (delet*|exit*|terminat*)|toaster bath|ropemax*|ctb|final exit)', 'time to self delete'],
    ['{desire} catch the bus (forever|for good)', 'ready to catch the bus for good'],
    [
      '(log*|check*|opt*|clock*|tap*) (off|out) [of|from|on] (life|this world|existence)',
      'logging off from life',
    ],
    [
      '(quit|quitting|uninstall*|unsubscrib* from|ragequit*) (life|living) {clauseEnd}',
      'I want to quit life',
    ],
    [
      '((sui|si) (thoughts?|urges?|attempts?|again)|ideation|safety plan)',
      'the si thoughts are back',
    ],
    ['(sh|shing|nssi)', 'I want to sh'],
    [
      '(forever sleep|eternal sleep|permanent sleep|dirt nap|forever nap)',
      'I need the forever sleep',
    ],
  ],
};
