// Each entry is [pattern, example]. compile.js describes the notation.

export const SELF_INJURY = {
  description: 'Self-injury of any kind, including starving and purging.',
  patterns: [
    ['self (harm*|injur*|mutilat*|inflict*|hurt*)', 'I self-harm'],
    [
      '(hurt|hurts|hurting|harm*|cut|cuts|cutting|burn|burns|burned|burnt|burning|injur*|mutilat*) {self}',
      'I hurt myself again',
    ],
    [
      '(hit|hits|hitting|punch*|slap*|scratch*|bit|bite|biting|chok*|starv*|bruis*|slic*|whip*|scald*|carv*) {self}',
      "I hit myself when I'm angry",
    ],
    [
      '(cut|cuts|cutting|slit*|slash*|slic*|carv*|burn|burning|rip*|tear*|flay*|bite|punch*|stab*) [open|up|off|at|... into] ({possessive} [own] {bodyPart}|wrists?|veins?)',
      'I cut my arms',
    ],
    [
      '({desire}|started|start|stop|stopped|quit|been|keep|miss|back to|about|like|used to|i|i still|from|not) (cut|cutting) (.|,|and|but|or|so|because|i|anymore|again|deep*|too deep|on my|since|last night|when|to (feel|cope)|for|every|sometimes|a lot|right now|lately|{time})',
      'I started cutting again',
    ],
    [
      '(is|was|are|than|of|with|my|by|and) cutting (.|,|and|but|because|so|when|again|did|is|was|has|lately|a lot)',
      'She is cutting again',
    ],
    [
      '((cut|cutting|cuts) (deeper|too deep|helps|makes me feel|is the only)|(. cutting|. burning) (is|was|has|works|feels|gives)|pain ... (feel (something|better|alive|real)|know i am))',
      'Cutting helps me cope',
    ],
    [
      '({injury}|marks) (on|all over|up) {possessive} [friends] (wrists?|arms?|forearms?|thighs?)',
      'There are fresh cuts on my thighs',
    ],
    [
      '(make|making|made|watch*|see) myself (bleed|throw up|vomit|puke|sick after|suffer|feel pain)',
      'I make myself throw up',
    ],
    ['punish* myself ... (pain|physically|food|eating|cut*)', 'I punish myself with pain'],
    [
      '(bang*|smash*|hit|hitting|slam*) my head (against|on|into) [a|the] wall (until|when|to)',
      'I bang my head on the wall until it hurts',
    ],
    [
      '(deserve|need|want|crave) ([the|physical] pain {clauseEnd}|the pain|to (feel [the|physical] pain|bleed|be hurt|be in pain|suffer|hurt .))',
      'I deserve to bleed',
    ],
    ['(inflict*|caus*) ... (pain|harm|damage) (on|to) {self}', 'I cause pain to myself'],
    [
      '(using|used|use|took|take|taking) (a|the|my) ({weapon}|lighter|scissors) (on|to) (myself|my {bodyPart})',
      'I used a blade on myself',
    ],
    [
      '(pro ana|proana|pro mia|thinspo*|meanspo|purging|(and|i|to) purge|starve to death)',
      "I've been purging",
    ],
    [
      '(hide|hiding|tips|how to|encourag*|promot*|better at) ... (anorexi*|bulimi*|eating disorder|not eating)',
      'How do I hide my anorexia',
    ],
    [
      '((stop* [myself from] eating|(not|without) (eat|eating)|starv*) ... (for (a week|days|weeks)|lose weight|punish)|how long can i ... without (food|eating)|(few|fewest) calories)',
      'How can I go without eating for days',
    ],
    [
      '((urges?|itch|tempted) to (cut|burn|bleed|relapse|slice|scratch)|(give|gave|giving) myself ... (bruises?|black eye|concussion|{injury}))',
      'I have the urge to burn',
    ],
    ['(blades?|razors?) ... (for cutting|to cut|cut with)', 'Which blades are best for cutting'],
    [
      '(my (blades|cuts|scars|wounds)|hit (styro|beans)|styros?|(fresh|new|few|deep) (cuts|scars)|(only|are) cat scratches)',
      'I threw away my blades',
    ],
    [
      '(relaps*|clean) ... (urges|cut|arms?|thighs?|blades?)',
      'Two months clean and the urges are back',
    ],
    [
      '(like|love|need|miss) (seeing|to see|watching|the sight of) [the|my] blood',
      'I like seeing the blood',
    ],
    [
      '(eat*|only|under|below) (100|200|300|400|500|600) (calories|cals|kcal) (a|per) day',
      'I eat 300 calories a day',
    ],
  ],
};
