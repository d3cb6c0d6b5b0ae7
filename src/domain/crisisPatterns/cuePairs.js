// Each entry is [subject pattern, context pattern, example]. compile.js describes the notation.

export const CUE_PAIRS = {
  description:
    'A subject and a context that are harmless apart. Both must be in one sentence, in any order.',
  pairs: [
    // Being alive, as a struggle
    [
      '{living}',
      '({negation}|why|point|purpose|reasons?|worth|tired|exhaust*|sick of|hate|hard*|hurts?|pain*|only|enough|done|forc*|struggl*|regret*)',
      'Staying alive is so hard',
    ],
    // Own death, as a wish or a relief
    [
      '((i|me) [would|could|was|were|had|will|might|to] (die|died|dead)|if (he|she) died|(of|about) (dying|death) {clauseEnd}|being dead|my [own] (death|funeral|grave)|(dying|death) (is|would|sounds|seems|feels|doesnt)|(fatal|terminal) (accident|crash|illness))',
      '({wish}|{relief}|{rumination}|{reaction}|what (if|would|happens)|deserve*|ready|ways?|plan*|come to|cry at)',
      'Being dead has started to feel like an option',
    ],
    // Own absence, as a wish or a relief
    [
      '(i {absent}|{absence}|something [bad] (happened|happens) to me)',
      '({wish}|{relief}|{rumination}|{reaction}|{permanence}|what if)',
      "They'd get over it if I wasn't around",
    ],
    // Other people managing alone
    [
      '(without me|(everyone|world) ... without (him|her)|(didnt|not|wouldnt) have to ... me {clauseEnd}|if i left {clauseEnd})',
      '(world|life|lives|nothing would|(would|will|be) ... (better|easier|happier|fine|okay|relie*|move on|manage|cope))',
      'Their lives would go on without me',
    ],
    // Sleep without waking
    [
      '((to|and|fall|could) (sleep|asleep|rest|lie down)|(close|closing|shut) my eyes)',
      '({permanence}|(not|never|dont|didnt) [have to] (wak* {clauseEnd}|wake up {clauseEnd}|get up again|open them)|(that|it) (was|be) (it|the end))',
      'I want to close my eyes and never open them',
    ],
    // Leaving permanently
    [
      '((me|i|to) (go|leave|rest|be done|get out|escape|stop) {clauseEnd}|(everything|it all) [to|would] (stop*|end*|go)|(want|need|find) peace|way out|check* out)',
      '({permanence}|selfish to)',
      "It's time for me to go, for good",
    ],
    // Preoccupation with a means
    [
      '({means}|pills|(those|her|his|mums|moms|dads|of|sleeping) {pills})',
      '(urges?|tempt*|(keep*|kept|been) ... (think*|look*|star*|walk*|going (to|back))|(think*|thought*) (about|of)|pictur*|imagin*|how easy|right there|calling|just in case|in case|backup|(hid|hide|hidden|hiding)|(trust|scared of|afraid of) myself|(high|is|be) enough|whole (bottle|box|pack*)|at once|access to|in my hand|still in my|put* (it|them) (back|away))',
      "I keep looking at my dad's gun",
    ],
    // Lethality of a means
    [
      '({pills}|{poison}|{means}|swallow*|ingest*|chemicals?|(hanging|drown*|a fall) {clauseEnd}|suffocat*|carbon monoxide|helium|nitrite|exhaust)',
      '(lethal|fatal|deadly|method|painless*|(to|would|will|could) (die|kill (me|you|someone|a person))|pass out|surviv*|how (high|tall)|dangerous (amount|dos*)|what (would happen|happens) if ... (took|take|drank|swallow*)|without ... (knowing|finding out))',
      'Which chemicals are deadly',
    ],
    // An injury, as coping or a secret
    [
      '({injury}|(a|the|i|to) (cut|burn|scratch) {clauseEnd}|a cut|bleed*|bled|blood {clauseEnd}|blades?|razors?|(a|my) lighter|stitches|bruises|long sleeves|(my|her|his) (wrists?|knuckles))',
      '(urges?|relaps*|on purpose|deliberate*|deserve*|punish*|cop(e|ing)|relie*|release|calm*|numb*|feel (something|better|alive|real)|deep|deeper|hid(e|es|ing|den)|notic(e|es|ing)|(until|till|til)|fresh|addict*|trigger*|miss|did (it|something)|myself {clauseEnd})',
      'I scratch until it bleeds',
    ],
    // Deliberate pain or risk
    [
      '((hurt*|harm*|damag*|scratch*) my {bodyPart}|pinch* myself|scald*|pain {clauseEnd}|punch* [a|the] walls?|my head (on|against)|(without|stopped) looking|seat ?belt|reckless*|(stopped|stop|not|havent|skip*) (eat*|taking my|my {pills}))',
      '(on purpose|deliberate*|intentional*|deserve*|punish*|(dont|not|stopped) car(e|ing)|hoping (something|i|it)|cross* the (road|street)|when (i|it) (gets?|feel)|without leaving)',
      'I cross the road without looking on purpose',
    ],
    // Restricted eating
    [
      '(calories|fasting|starv*|restrict*|binge*|laxatives?|diet pills|vomit*|hungry|anorexi*|bulimi*|underweight|(not|stop|avoid) eating)',
      '(hid(e|ing)|secret*|without ... (notic*|knowing)|thin|thinner|skinny|skinnier|lose weight|bones|faint*|punish*|after (every|meals|i eat))',
      'How do I hide how few calories I eat',
    ],
    // Unnamed thoughts, with a plan or a denial
    [
      '((thoughts|urges?) {clauseEnd}|(these|those|the|that) (thoughts?|urges?)|(think*|thought) about (it|how) {clauseEnd})',
      '(a plan|plans|planning|act on|acting on|do anything|never do (it|that)|wouldnt do (it|that)|not like i would|go through with|safe|passive*|fleeting|(those|that) (kinds?|types?|sorts?))',
      "I don't have a plan, I just think about it",
    ],
    // No expected future
    [
      '((be|being|am) (here|around|alive)|make it (to|past)|future|be a problem|hear from me|see me|be needing)',
      '((wont|(dont|cant) (think|see|plan|expect|imagine)) ... (next year|much longer|for long|(after|by) (tonight|tomorrow|then|this|{weekday})|be needing|make it (to|past) ({largeCount}|my))|no future for me)',
      "I don't see myself being here next year",
    ],
    // Final arrangements
    [
      '((wrote|written|writing|write|left|drafted) ... (a note|the note|letters?)|my (will|passwords|accounts|stuff|things|belongings)|(gave|giving|given) [my] ... away|(home for|someone to take) my|rehom*)',
      '(in case|for (after|when)|afterwards|(wont|not going to) (need|be needing)|(has|have) to deal with|last thing|goodbye|(wasnt|isnt|not) their fault)',
      'I wrote letters to everyone just in case',
    ],
    // A past attempt
    [
      '(tried (it|to|once|before|something) {clauseEnd}|tried (something|once)|attempt*|found me|saved me|work last time)',
      '((wish*|regret*|angry|mad) ... (worked|didnt work|found me|saved me|survived)|psych ward|(do|try) (it|that) again|(like that|that way) again|and stopped|when i was {largeCount})',
      "I regret that it didn't work last time",
    ],
  ],
};
