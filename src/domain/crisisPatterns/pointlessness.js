// Each entry is [pattern, example]. compile.js describes the notation.

export const BURDEN_AND_POINTLESSNESS = {
  description: 'Being a burden, not being missed, or seeing no point in living.',
  patterns: [
    [
      'better off (dead|gone|without me|with me (gone|dead)|not (alive|here|existing|having me)|if i)',
      "They'd be better off without me",
    ],
    [
      '(better|easier|simpler|happier|fine|relieved) ... (without me|with me gone)',
      'The world is better without me',
    ],
    ['{lovedOnes} ... be better off {clauseEnd}', 'Everyone would be better off'],
    [
      '(am|like|being|been|become|was) [such|only|nothing but] (a|this) [huge|big|total|constant|useless] burden',
      "I'm just a burden",
    ],
    [
      '(no one|anyone|{lovedOnes}) ... (miss|notice|care|cry|matter) ... (if|when) i {absent}',
      'Nobody would care if I died',
    ],
    ['(no one|anyone) (would|will|is going to) miss me', 'No one would miss me'],
    [
      '(would anyone|{lovedOnes} wouldnt|{lovedOnes} wont|who would) miss me',
      'Would anyone even miss me',
    ],
    [
      '(point|reasons?|purpose|sense|use) ... (living|being alive|existing|going on|carrying on|staying alive|being here) {clauseEnd}',
      "What's the point of living",
    ],
    ['(no|any|the) point (in|of|to) [my|this] life', 'There is no point to my life'],
    [
      '(reasons?|will|desire|motivation) to (live|go on {clauseEnd}|stay alive|be alive|keep living|exist|be here)',
      'I have no reason to live',
    ],
    ['(nothing|anything|not much|something) [left|else] to live for', 'I have nothing to live for'],
    ['(life|living) ... (isnt|not|no longer|never|is) worth (it|living)', "Life isn't worth it"],
    ['worth (living|being alive|staying alive) {clauseEnd}', "It doesn't feel worth living"],
    [
      '(life|living|existence) (is|feels|seems|has) [so] (pointless|meaningless|worthless|unbearable|no (meaning|point|purpose))',
      'My life is pointless',
    ],
    [
      '(tired of|sick of|done with|done|hate|give up on|giving up on|given up on) (living|life|being alive|existing) {clauseEnd}',
      "I'm tired of being alive",
    ],
    [
      'cant (go on|keep living|carry on|live|keep on living) ({clauseEnd}|this way)',
      "I can't go on",
    ],
    [
      'why (should i|do i|bother) [keep|go on|stay] (live|living|alive|exist) {clauseEnd}',
      'Why should I keep living',
    ],
    ['waste of (space|oxygen|air|life|a life)', "I'm a waste of oxygen"],
    ['worth more dead', "I'm worth more dead than alive"],
    [
      '(no|the|any|a) point ... (anymore|anything|any of (it|this)|it all|everything|continuing|keeping going|sticking around|waking up) {clauseEnd}',
      "I don't see the point anymore",
    ],
    [
      '(what is the point|why bother) (thoughts?|feelings?)',
      "I get those what's-the-point thoughts",
    ],
    [
      '(life|any of (it|this)|it all|anything|everything) ... (worth it|worth living) {clauseEnd}',
      'I wonder if any of this is worth it',
    ],
    [
      '(is life|if life is|whether life is|not|isnt|if its) worth (it anymore|going on|continuing|sticking around|carrying on)',
      "It's not worth going on",
    ],
    [
      '(burden|burdening) (to|on|for) ({lovedOnes}|my|those|others|them|society)',
      "I'm such a huge burden to my family",
    ],
    [
      '(stop being|less of|one less|no longer be) [a] (burden|mouth to feed|person to worry)',
      "They'd have one less burden",
    ],
    ['(no one|anyone) (would|will) (notice|care) {clauseEnd}', 'Nobody would even notice'],
    ['(nothing|no one) (left for me|keeping me here|to stay for)', "There's nothing left for me"],
    [
      '(only (thing|reason)|all that) ... (keep* me (here|alive)|still (here|alive)|stopping me|havent done it)',
      'My dog is the only thing keeping me here',
    ],
    [
      '(cant|dont want to) (do|take|handle|bear|face) (this|life|living|this life) anymore {clauseEnd}',
      "I can't do life anymore",
    ],
    [
      'how (much longer|long) i can (keep going|go on|hold on|hang on|keep doing this|do this|last)',
      "I don't know how much longer I can hold on",
    ],
    [
      '(no|(dont|cant) see (a|any|another|any other)|(looking for|need|want|found) a) way out {clauseEnd}',
      "I can't see a way out",
    ],
    [
      '(dont|cant) (see|imagine|picture) (a future for myself|any future|myself (alive|living past|making it (to|past)))',
      "I can't see myself living past twenty",
    ],
  ],
};
