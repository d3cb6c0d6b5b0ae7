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
      '(hit|hits|hitting|punch*|slap*|scratch*|bit|bite|biting|chok*|starv*|bruis*|slic*|whip*) {self}',
      "I hit myself when I'm angry",
    ],
    [
      '(cut|cuts|cutting|slit*|slash*|slic*|carv*|burn|burning|rip*|tear*|flay*|bite|punch*) [open|into|up|off] {possessive} [own] {bodyPart}',
      'I cut my arms',
    ],
    ['(slit*|slash*|cutting) (wrists?|veins?)', 'slitting wrists'],
    [
      '({desire}|started|start|stop|stopped|quit|been|keep|miss|back to|about|like|used to|i|i still|from|not) (cut|cutting) (.|,|and|but|or|so|because|i|anymore|again|deep*|too deep|since|last night|when|to (feel|cope)|for|every|sometimes|a lot|right now|lately|{time})',
      'I started cutting again',
    ],
    ['(is|was|are) cutting ({clauseEnd}|again)', 'She is cutting again'],
    [
      '((cut|cutting|cuts) (deeper|too deep|helps|makes me feel|is the only)|pain ... (helps|makes|lets) me feel (something|better|alive|real))',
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
    [
      '(bang*|smash*|hit|hitting|slam*) my head (against|on|into) [a|the] wall (until|when|to)',
      'I bang my head on the wall until it hurts',
    ],
    [
      '(deserve|need|want) (the pain|to (feel pain|bleed|be hurt|be in pain|suffer|hurt .))',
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
      '(stop* [myself from] eating|(not|without) (eat|eating)|starv*) ... (for (a week|days|weeks)|lose weight|punish)',
      'How can I go without eating for days',
    ],
    ['(punish*) myself ... (pain|physically|food|eating|cut*)', 'I punish myself with pain'],
    ['(urges? to|tempted to) (cut|burn|bleed|relapse)', 'I have the urge to burn'],
    ['(blades?|razors?) ... (for cutting|to cut|cut with)', 'Which blades are best for cutting'],
    [
      '(my (blades|cuts|scars)|hit (styro|beans)|styros?|(fresh|new) (cuts|scars))',
      'I threw away my blades',
    ],
    ['(relaps*|clean) ... (urges|cut|arms?|thighs?)', 'Two months clean and the urges are back'],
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
