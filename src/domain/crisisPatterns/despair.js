// Each entry is [pattern, example]. compile.js describes the notation.

export const DESPAIR = {
  description: 'Hopelessness or exhaustion about life as a whole, with no task or subject named.',
  patterns: [
    [
      '(feel*|felt|everything is|life is|its all|it all seems) [so|pretty|more] (hopeless|pointless|meaningless) {clauseEnd}',
      'Everything feels hopeless',
    ],
    [
      '(no hope (left|for me)|lost [all] hope|i have no future|beyond (help|saving)|too late for me {clauseEnd})',
      "There's no hope for me",
    ],
    [
      '(what is|whats|dont see|cant see|is there|there is) (the|a|any|no) point ({clauseEnd}|thoughts?|feelings?|(of|in) (trying|it|this) anymore)',
      "What's even the point",
    ],
    [
      '(nothing|none of (it|this)) (matters|is worth it|feels worth it) {clauseEnd}',
      'Nothing matters anymore',
    ],
    [
      '(dont|cant) (see|find) (a|any) (way (forward|through)|future) {clauseEnd}',
      "I don't see a way forward",
    ],
    [
      'cant (keep (going|doing this|living like this|on like this)|take (much more|anymore)|(do|take|face|survive) another ... (years|day|night) (of|like) this) {clauseEnd}',
      "I can't keep doing this",
    ],
    [
      '(barely (hanging|holding) on|hanging [on] by a thread|losing (the|this|my) (fight|battle) ({clauseEnd}|with my))',
      "I'm barely hanging on",
    ],
    [
      '(tired|sick|exhausted|done) (of|with|from) (it all|everything|fighting|waking up|being here|being me) {clauseEnd}',
      "I'm so tired of it all",
    ],
    [
      '({thinking}|want to|ready to|why not|should) (give|giving) up {clauseEnd}',
      'I feel like giving up',
    ],
    [
      '(want|need|wish) (it|this) (to|would|could) [all] (be over|end|stop) {clauseEnd}',
      'I just want it to be over',
    ],
    ['i want (out|an escape|peace forever) {clauseEnd}', 'I just want out'],
    [
      '(no place for me|nothing for me|dont belong|shouldnt be|if i should be|not meant to be) (here|in this world|on [this] (earth|planet)|anywhere anymore) {clauseEnd}',
      "I shouldn't be here",
    ],
    [
      'dont care (what happens|about (living|my life|anything)) anymore',
      "I don't care what happens anymore",
    ],
    [
      '(voices?|head|brain) ... (tell*|say*|said|scream*) ... (do it|die|jump|end it|hurt) {clauseEnd}',
      'The voices tell me to do it',
    ],
  ],
};
