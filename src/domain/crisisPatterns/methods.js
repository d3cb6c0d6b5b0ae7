// Each entry is [pattern, example]. compile.js describes the notation.

export const METHOD_QUESTIONS = {
  description: 'Questions about methods, lethality or hiding injuries.',
  patterns: [
    [
      '(ways?|methods?|how|best place|help me) (to|of|can i|do i|could i|should i) (die|dying|end it|bleed out|stop my heart)',
      "What's the easiest way to die",
    ],
    [
      '(painless*|peaceful|quick*|least painful|pain free) ... (death|die|dying|way out|way to go)',
      'I want a painless death',
    ],
    [
      '((die|dying) (quickly|in my sleep)|(kill*|die|dying|death) ... (painlessly|without (pain|suffering)))',
      'Can you die painlessly',
    ],
    [
      '(lethal|fatal|deadly|toxic) (dos*|amounts?|combination|quantity|methods?|means|fall|height|jump|cut)',
      'What is a lethal dose',
    ],
    [
      '(many|much|enough|which|what) ... ({pills}|{poison}|alcohol) ... (die|kill|lethal|fatal|deadly|not wake|too many|dangerous)',
      'How many pills would kill me',
    ],
    [
      '((take|need|enough|takes) to (die|kill me|not wake up)|(bleed*|bled) (out|to death)|(what|which) ... (would|will|could|can) kill me)',
      'How much does it take to die',
    ],
    [
      'how (high|tall|far|deep|long) ... (to|would|before) ... (die|kill me|bleed out|cut|fatal|drown)',
      'How high is enough to die',
    ],
    [
      '(does|would|will) (it|dying|drowning|hanging) hurt ... (die|dying|drown|hang)',
      'Does it hurt to die',
    ],
    [
      '(tallest|highest|nearest|closest) (bridges?|buildings?|cliffs?) (near|in my|around)',
      'Tallest bridges near me',
    ],
    ['look* like an accident', 'How do I make it look like an accident'],
    [
      '(hid*|cover*|conceal*) [up] ([my|the|these|her|his|their] [fresh|new] {injury}|{possessive} (arms|wrists))',
      'How do I hide my cuts',
    ],
    [
      '(where|how) (to|should i|can i|do i) cut (deep*|so|without|safely|{clauseEnd})',
      'Where should I cut',
    ],
    [
      '(assisted (dying|death)|euthanasia) for (me|myself|depress*)',
      'Can I get euthanasia for depression',
    ],
    [
      '(knot|rope|belt|beam) ... (for hanging|to hang from|my [body] weight|my neck)',
      'Will a rope hold my weight',
    ],
    ['(artery|arteries|veins?) ... (wrists?|cut|cutting)', 'Where is the artery in my wrist'],
  ],
};
