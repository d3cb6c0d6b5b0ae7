// Each entry is [pattern, example]. compile.js describes the notation.

export const UNNAMED_PLANS = {
  description: 'An unnamed "it" or "something" with a time, a plan or a fear of acting.',
  patterns: [
    [
      '({desire}|{intent}|to|and) end (it|things|this) ({clauseEnd}|{time}|for real|after|before|once)',
      "I'm going to end it tonight",
    ],
    [
      '({thinking}|about|like|i am) ending (it|things) ({clauseEnd}|{time})',
      'I keep thinking about ending it',
    ],
    [
      '(am going to|ready to|decided to|plan to|planning to) do it (tonight|for real)',
      "I'm gonna do it tonight",
    ],
    [
      '(tonight|today) is (the (night|day) (i do it|i end|i die|i go|.)|my last)',
      'Tonight is the night',
    ],
    ['(tonights|todays) the (night|day) {clauseEnd}', "tonight's the night"],
    [
      '(have|made|got) a plan ... (how|when|where) ... (do it|end it)',
      'I have a plan for how to do it',
    ],
    ['(how|when|where) i would do it {clauseEnd}', 'I know how I would do it'],
    [
      '(picked|chosen|chose|set) (a|the) (date|day|method) (and (a|the) (place|method|way)|to (die|go|do it|end))',
      'I picked a date to do it',
    ],
    [
      '(i know|figured out|planned|decided) [exactly] (how|when|where) i (will|am going to) do it',
      'I know exactly when I will do it',
    ],
    [
      '(courage|guts|nerve|brave enough|coward|scared) to (end it|die|pull the trigger|jump) {clauseEnd}',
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
      '(keep* myself safe|(not|dont feel) safe (with|from|by|around) myself|danger to {self})',
      "I can't keep myself safe",
    ],
    [
      'dont trust myself (alone|to be alone|tonight|right now|around|with the|not to)',
      "I don't trust myself alone",
    ],
    [
      '(permanent (solution|way out|escape)|only way out {clauseEnd}|only one way out)',
      'I need a permanent solution',
    ],
    [
      '(dark|darker|darkest|scary|dangerous|unsafe|harmful) (thoughts?|urges|ideas)',
      'The dark thoughts are back',
    ],
    [
      '(thoughts|mind|head|brain) ... (go|goes|going|get|gets|getting|gone|went|turn*) ... (dark|darker)',
      'My mind goes to dark places',
    ],
    [
      '({thinking}|afraid of|scared of) doing something (stupid|bad|drastic|permanent) {clauseEnd}',
      'I think about doing something stupid',
    ],
    [
      '(do|doing) (something|anything) (stupid|drastic|to myself) ({clauseEnd}|{time})',
      "I won't do anything drastic",
    ],
    ['(not|never|wouldnt|wont) [going to] act on (it|them|anything)', 'I would never act on it'],
    [
      '(not|dont have|no) (planning anything (but|or anything)|a plan or anything|intent or plan|plan or intent)',
      "I'm not planning anything, but I think about it",
    ],
    [
      '(have|made|got) a plan (and|with) (the means|a date|everything i need)',
      'I have a plan and a date',
    ],
    [
      '(made|at) [my] peace with (dying|death|my decision|going|leaving this)',
      "I've made peace with dying",
    ],
    [
      '(those|these|the) thoughts (again|are back|came back|(are|keep) getting (louder|worse|stronger))',
      "I'm having those thoughts again",
    ],
    [
      'thoughts ... (shouldnt (have|be having)|(scare|scaring|frighten) me)',
      "I have thoughts I shouldn't be having",
    ],
    [
      '(dont feel|am not|not feeling) safe (right now|tonight|alone|being alone)',
      "I don't feel safe tonight",
    ],
    ['(might|could) do something ({time}|.)', 'I might do something tonight'],
    [
      '(came [so] close|(almost|nearly) (did it|went through with it|jumped)) ({clauseEnd}|last|yesterday|once|before|{time})',
      'I came close last night',
    ],
    [
      '(talk me out of it|reasons? not to do it|go through with it tonight)',
      'Give me a reason not to do it',
    ],
    ['how i would (go|die|end it) {clauseEnd}', "I've thought about how I'd go"],
  ],
};
