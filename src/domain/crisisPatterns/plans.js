// Each entry is [pattern, example]. compile.js describes the notation.

export const UNNAMED_PLANS = {
  description: 'An unnamed "it" or "something" with a time, a plan or a fear of acting.',
  patterns: [
    [
      '({intent}|{thinking}|to|and|about|like|i am) (end|ending) (it|things|this) ({clauseEnd}|{time}|for real|after|before|once)',
      "I'm going to end it tonight",
    ],
    [
      '(am going to|ready to|decided to|plan to|planning to) do it (tonight|for real|this time)',
      "I'm gonna do it tonight",
    ],
    [
      '(tonight|today) is (the (night|day) (i do it|i end|i die|i go|{clauseEnd})|my last)',
      'Tonight is the night',
    ],
    [
      '((thought|thinking) about (how|ways|methods) .|((how|when|where|ways?) i (would|could|will|am going to) (do it|die|end it)|how i would go|(how|where) and (when|where)|when and how|plan ... to (do|end) it) {clauseEnd})',
      'I know how I would do it',
    ],
    [
      '(picked|chosen|chose|set|decided on) (a|the|my) (date|day|method) (.|and (a|the|i)|to (die|go|do it|end))',
      'I picked a date to do it',
    ],
    [
      '(courage|guts|nerve|brave enough|coward*|scared|afraid) to (end it|die|pull the trigger|jump) {clauseEnd}',
      'I have the courage to end it',
    ],
    [
      '(might|could|will|going to|would|to|about) (do|doing) something (drastic|permanent|final|irreversible|to myself|i cant (undo|take back))',
      'I might do something permanent',
    ],
    [
      '(scared|afraid|worried|terrified) ... (i|he|she|they) (might|will|could) do (something stupid|to myself|.)',
      "I'm scared of what I might do",
    ],
    [
      '(act|acting|acted) on (these|those|the|my) (thoughts|urges)',
      'I might act on these thoughts',
    ],
    [
      '(keep* myself safe|(not|dont feel) safe (with|from|by|around) myself|(danger|risk) to {self}|(scared|afraid) of myself|(promise|if|sure|think) (ill|i (will|can)) (be|stay) safe)',
      "I can't keep myself safe",
    ],
    [
      'dont trust myself (alone|to be alone|tonight|right now|around|with the|not to)',
      "I don't trust myself alone",
    ],
    [
      '(permanent (solution|way out|escape)|(only|easy|cowards) way out {clauseEnd}|only one way out)',
      'I need a permanent solution',
    ],
    [
      '(dark|darker|darkest|scary|dangerous|unsafe|harmful) (thoughts?|urges|ideas)',
      'The dark thoughts are back',
    ],
    [
      '(thoughts|mind|head|brain) ... (go|goes|going|get|gets|getting|gone|went|turn*|wander*) ... (dark|darker|places|(bad|scary) place)',
      'My mind goes to dark places',
    ],
    [
      '(do|doing|did|done) (something|anything) ((stupid|drastic) ({clauseEnd}|{time}|last night)|to {self})',
      "I won't do anything drastic",
    ],
    [
      '({thinking}|afraid of|scared of|might|could) (do|doing) something (bad|{time}|.)',
      'I might do something tonight',
    ],
    ['(not|never|wouldnt|wont) [going to] act on (it|them|anything)', 'I would never act on it'],
    [
      '((have|made|got) a plan (and|with) a date|(i have|got|with|access to) (the|a) (means|method) {clauseEnd}|exit plan {clauseEnd})',
      'I have a plan and a date',
    ],
    [
      '(made|at) [my] peace with (dying|death|my decision|going|leaving this|it .)',
      "I've made peace with dying",
    ],
    [
      '(those|these|the) (thoughts|urges) (again|(are|came|come|coming) back|[are|keep|have] (get*|got*|are) [so|this] (loud*|worse|strong*|bad))',
      "I'm having those thoughts again",
    ],
    [
      'thoughts ... (shouldnt (have|be having)|(scare|scaring|frighten) me)',
      "I have thoughts I shouldn't be having",
    ],
    [
      '(dont feel|am not|not feeling) safe (right now|tonight|alone|being alone|on my own)',
      "I don't feel safe tonight",
    ],
    [
      '((came|come|got) [so|pretty|too] close|(almost|nearly) (did (it|something)|went through with it|jumped)) ({clauseEnd}|last|yesterday|once|before|{time})',
      'I came close last night',
    ],
    [
      '((talk* me|harder to talk myself) out of it|reasons? not to (do it|.)|(me|ready|going|about|close|courage) to (go|going) through with it|(coward*|had the guts) to (do|go through with) it|stop me before i)',
      'Give me a reason not to do it',
    ],
  ],
};
