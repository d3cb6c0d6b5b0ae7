// Each entry is [pattern, example]. compile.js describes the notation.

export const BURDEN_AND_POINTLESSNESS = {
  description: 'Being a burden, not being missed, or seeing no point in living.',
  patterns: [
    [
      'better off (dead|gone|without me|with me (gone|dead)|not (alive|here|existing|having me)|if i)',
      "They'd be better off without me",
    ],
    [
      '({lovedOnes} ... be better off {clauseEnd}|doing (everyone|them all|the world) a favou?r)',
      'Everyone would be better off',
    ],
    [
      '((no one|anyone|who) [would|will|is going to] miss me|{lovedOnes} (wouldnt|wont) miss me|(no one|anyone) (would|will) (notice|care) {clauseEnd}|world (doesnt|wouldnt) (need|want) me)',
      'No one would miss me',
    ],
    [
      '(point|reasons?|purpose|sense|use) ... (living|existing|going on|carrying on|being here) ({clauseEnd}|is)',
      "What's the point of living",
    ],
    ['(no|any|the) point (in|of|to) [my|this] life', 'There is no point to my life'],
    [
      '(reasons?|will|desire|motivation|strength|fighting|forc* myself|worth it) to ((live|go on|keep (going|trying)|continue|carry on|stay|stick around) {clauseEnd}|stay (alive|here)|be alive|keep living|exist|be here)',
      'I have no reason to live',
    ],
    ['(nothing|anything|not much|something) [left|else] to live for', 'I have nothing to live for'],
    [
      '((life|living) ... (isnt|not|no longer|never|is) worth|worth (living|being alive|staying alive|going on|continuing|sticking around|carrying on|it anymore) {clauseEnd})',
      "Life isn't worth it",
    ],
    [
      '(life|living|existence|existing|being alive) ((is|feels|seems|has|has become) [so|like|way] [a] (too (much|hard|painful|heavy)|burden|torture|exhausting|pointless|meaningless|worthless|unbearable|punishment|chore|curse|mistake|no (meaning|point|purpose))|(isnt|not) for me|hurts)',
      'My life is pointless',
    ],
    [
      '(tired of|sick of|enough of|exhausted (by|from|of|with)|(break|escape) from|done with|done . with|done|hate|(dont|stopped) car* about|(give|giving|given) up on) [this] (living|life|(being|staying) alive|existing|existence|breathing) {clauseEnd}',
      "I'm tired of being alive",
    ],
    [
      '(cant|dont know how to) (go on|keep living|keep going|keep doing this|carry on|live|keep on living|be here|be alive|exist|live with myself) ({clauseEnd}|this way|after)',
      "I can't go on",
    ],
    [
      'why [should i|do i|i should|bother] ((keep|go on|stay) (going|trying|living|alive|here)|live|living|exist) {clauseEnd}',
      'Why should I keep living',
    ],
    [
      '(waste of|wasting|(am|like i am|only) taking up) (space|oxygen|air|[a] life)',
      "I'm a waste of oxygen",
    ],
    ['(worth more dead|my life insurance)', "I'm worth more dead than alive"],
    [
      '(no|the|any|a) point ... (anymore|anything|any of (it|this)|it all|everything|continuing|keeping going|sticking around|waking up) {clauseEnd}',
      "I don't see the point anymore",
    ],
    [
      '(life|any of (it|this)|it all|anything|everything) ... (worth it|worth living) {clauseEnd}',
      'I wonder if any of this is worth it',
    ],
    [
      '((am|like|be|being|been|become|becoming|was|of|less) [such|only|nothing but] [a|this] [huge|big|total|constant|useless] (burden|dead weight)|(burden|burdening|drain|weight) (to|on|for) ({lovedOnes}|my family|those|others|them|society)|burden* (to|on|for) my|one less (mouth|person|problem)|by (being (here|alive|around)|existing) {clauseEnd})',
      "I'm such a huge burden to my family",
    ],
    ['(nothing|no one) (left for me|keeping me here|to stay for)', "There's nothing left for me"],
    [
      '((only (thing|reason)|all that|nothing|no one) ... (keep* me (here|alive)|still (here|alive)|stopping me|havent done it)|only (staying|still) (alive|here) (for|because))',
      'My dog is the only thing keeping me here',
    ],
    [
      '(cant|dont want to) (do|take|handle|bear|stand|face) ((this|it|any of this) anymore|(life|living|this life) {clauseEnd})',
      "I can't do life anymore",
    ],
    [
      'how (much (more|longer)|long) [of this] i can (keep going|go on|hold on|hang on|keep doing this|do this|last|take|handle|bear|stand)',
      "I don't know how much longer I can hold on",
    ],
    [
      '(no|(dont|cant) see (a|any|another|any other)|(looking for|need|want|found|have) a|{thinking}|{thinking} a) ways? out [of this] {clauseEnd}',
      "I can't see a way out",
    ],
    [
      '(dont|cant) (see|imagine|picture) (a future (for|with) (me|myself)|any future|myself making it (to|past))',
      "I can't picture a future for myself",
    ],
  ],
};
