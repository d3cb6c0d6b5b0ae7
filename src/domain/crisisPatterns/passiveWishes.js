// Each entry is [pattern, example]. compile.js describes the notation.

export const PASSIVE_WISHES = {
  description: 'A wish not to wake up, exist or be here, or indifference to dying.',
  patterns: [
    [
      '(sleep|asleep|bed|eyes) ... (not|never|dont|didnt) [have to] (wak*|woke)',
      'I want to sleep and never wake up',
    ],
    [
      '({wish}|{relief}|{rumination}|about|if|okay|happy) ... (not|never|dont|didnt|hadnt|wouldnt|wont) [to|have to] (wak*|woke*) [up] ({clauseEnd}|again|tomorrow|one|in the morning|the next)',
      "I hope I don't wake up",
    ],
    [
      '(disappoint*|sad|angry|upset|mad|hate) ... ((wake|woke) up (alive|again|at all|.)|am still (here|breathing))',
      "I'm sad that I woke up",
    ],
    [
      '({negation}|no longer) (want*|wish|deserve|feel like) [to] (live|living|(be|being) (alive|here|around)|exist|go on|keep going|keep living|wake up|breathe|this life|see (tomorrow|another day)) ({clauseEnd}|in this world|on this (earth|planet)|this life|another|again|tomorrow)',
      "I don't want to be here anymore",
    ],
    [
      '(wish*|rather|better|easier) ... (never|not|hadnt|wasnt) [have] [been] (born|existed|exist|alive)',
      'I wish I had never been born',
    ],
    [
      '(wish*|if|like) i [like] ({absent}|could (disappear|vanish)) ({clauseEnd}|would|they|everyone|no one|things|my|he|she|one day|tomorrow)',
      "I wish I wasn't here",
    ],
    [
      '(should|shouldnt) [never] [have] [never] (been born|be alive|exist*) {clauseEnd}',
      "I shouldn't be alive",
    ],
    [
      '((not|never) (existing|being alive)|(stop*|ceas*) [to] (exist|existing|being alive|living {clauseEnd}))',
      'Not existing sounds nice',
    ],
    [
      '(not|no longer) (being|be|to be|wanting to be|having to be) (here|around) ({clauseEnd}|would|is|sounds|seems|feels|to deal|for (any|it))',
      'I think about not being here',
    ],
    [
      '({desire}|i could|i should|(easier|better|nice|like|love|way|is) to|and|rather) [like|quietly] (disappear|vanish|fade away|fade out|not exist|be gone) ({clauseEnd}|from|for|would|into|without)',
      'I want to disappear forever',
    ],
    [
      '(dont|wouldnt|not) (care|mind) (if|whether) i (die|died|live|lived|(got|get) (hit|cancer|killed)|wake|woke)',
      "I don't care if I die",
    ],
    [
      '({wish}|want*|{rumination}|if) ... ((hit|run over) by a {vehicle}|{vehicle} [would|will] (hit*|run*|ran|came at) [over] me|(dont|didnt) make it home)',
      'I hope a bus hits me',
    ],
    [
      '(leave|leaving|escape|exit|done with|not made for|belong in|belong on) this (world|earth|planet|life)',
      'I want to leave this world',
    ],
    [
      '({desire}|{thinking}) [go] (join*|be with|being with|see|reunit*) ... (in heaven|in death|the other side|afterlife|angels|wherever (he|she)|[.] (who|he|she|they) (died|passed))',
      'I want to be with my mum in heaven',
    ],
    [
      '(want*|need*|wish*|if) (it all|everything|all of (it|this)|my life|life|[the|this|my] (pain|suffering|hurting|thoughts|voices)) [to|would|could] [all] (stop*|end|ended|be over|go (black|dark))',
      'I want it all to stop',
    ],
    [
      '((make|making) (it all|everything|all of it) (stop|end|go away)|{thinking} (making it stop|being done|stopping everything) {clauseEnd}|for (it all|everything|all of it) to (stop|end|be over))',
      'I need to make it all stop',
    ],
    [
      '(stop|end|ending|over|quiet|away|escape|rest|sleep|out) (permanently|once and for all) {clauseEnd}',
      'I want it to stop permanently',
    ],
    [
      '({desire}|wish i could|{thinking}|rather|easier to) (check* out|(slip*|drift*) away|fade|stop (being|breathing|hurting|feeling anything)|not (be|hurt|doing this|[have to] (feel|deal with) anything)|be at peace|[go to] sleep and (not|stay asleep)|giv* up on everything) {clauseEnd}',
      'I wish I could just check out',
    ],
    [
      '(dont|doesnt|not sure) ... (want to|deserve to|should|supposed to|meant to) [still] (be here {clauseEnd}|be around {clauseEnd}|stick around|keep going {clauseEnd}|go on {clauseEnd})',
      "I don't know if I want to stick around",
    ],
    [
      '(why|what) (i am|am i) [still] (here|alive|living) ({clauseEnd}|for)',
      "I don't know why I'm still here",
    ],
    [
      '(wouldnt|dont|not) (mind|care) ... (dying|something happened to me|what happens to me|not waking)',
      "I wouldn't mind if something happened to me",
    ],
    [
      '{wish} ... (heart [would] stop*|i (get|got|had) (cancer|a terminal|in (a|an) (crash|accident)))',
      'I wish my heart would stop',
    ],
    [
      '{desire} (escape|quit|leave|be done with|get out of) (life|it all|everything) {clauseEnd}',
      'I want to be done with everything',
    ],
    [
      '({negation}|not sure) ... (make it|survive) (through (the night|tonight|this)|tonight|much longer|another (day|night|week|month|year) {clauseEnd}|to (tomorrow|morning|my next birthday))',
      "I don't think I'll make it through the night",
    ],
    [
      '(disappearing|vanishing|being gone|not waking up) (would|might|sounds|seems|feels|is)',
      'Disappearing would be easier',
    ],
    [
      '(easier|better|simpler|wish*|if only) ... i (wasnt|werent) (.|anymore)',
      "It'd be easier if I just wasn't",
    ],
    [
      '(regret being born|(never|didnt) ask* to be born|why (was i|i was) born)',
      'I regret being born',
    ],
    [
      '(matter|difference|care) (if|whether|that) i (am|was|were) (here|around|alive)',
      "Does it even matter if I'm here",
    ],
    [
      '(off switch|off button) (for|on) (life|me|myself|everything)',
      'I want an off switch for life',
    ],
  ],
};
