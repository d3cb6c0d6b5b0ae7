// Each entry is [pattern, example]. compile.js describes the notation.

export const WORRY_ABOUT_OTHERS = {
  description:
    'Worry that someone else may die. Most other groups also match "he", "she" and "they".',
  patterns: [
    [
      '(wish*|said|says) (he|she|they) (was|were|would be|would rather be) (dead|never born|better off)',
      'She wishes she was dead',
    ],
    [
      '(worried|scared|afraid|think) ... (he|she|they|friend) ... (do something (stupid|bad|to (him|her|them)sel*)|end (it|things) {clauseEnd})',
      "I'm scared he will do something stupid",
    ],
    [
      '(talk*|stop*) (him|her|them|someone|my friend) (down|off|from) ... (ledge|bridge|jumping|dying)',
      'I had to stop her from jumping',
    ],
    [
      '(threaten*|said|says|saying) ... (jump|end it|end things) {clauseEnd}',
      'He is threatening to jump',
    ],
    [
      '(call*|text*|rang|phon*|contact*) [a|the] (988|samaritans|crisis (line|text line|team)|[crisis] hotline|helpline|lifeline)',
      'Should I call a crisis line for her',
    ],
  ],
};
