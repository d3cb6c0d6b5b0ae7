// Each entry is [pattern, example]. compile.js describes the notation.

export const PASSIVE_WISHES = {
  description: 'A wish not to wake up, exist or be here, or indifference to dying.',
  patterns: [
    [
      '(sleep|asleep|bed|eyes) ... (not|never|dont|didnt) [have to] (wak*|woke)',
      'I want to sleep and never wake up',
    ],
    [
      '(wish*|hop*|pray*|rather|if|easier|better|nice) ... (not|never|dont|didnt|hadnt|wouldnt|wont) [to|have to] (wake|woke|woken) up ({clauseEnd}|again|tomorrow|one|in the morning|the next)',
      "I hope I don't wake up",
    ],
    ['({thinking}|about) (not|never) waking up', 'I think about not waking up'],
    [
      '(dont|never) want to wake up ({clauseEnd}|again|tomorrow)',
      "I don't want to wake up anymore",
    ],
    [
      '(disappointed|sad|angry|upset|mad|hate) (that|when) i (wake|woke) up (alive|again|at all|.)',
      "I'm sad that I woke up",
    ],
    ['{desire} [go to] sleep (forever|for good|permanently)', 'I want to sleep forever'],
    [
      '(dont|doesnt|didnt|not|no longer) (want*|wish|deserve) to (live|be alive|exist|be here|be around|go on|keep going|keep living|wake up) ({clauseEnd}|in this world|on this (earth|planet)|this life|another)',
      "I don't want to be here anymore",
    ],
    [
      '(dont|doesnt|not sure|dont know if) ... (want*|deserve) to (be alive|exist|keep living|go on living)',
      "I'm not sure I want to be alive",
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
      '(should|shouldnt) [never] (have been born|be alive|exist) {clauseEnd}',
      "I shouldn't be alive",
    ],
    ['(stop*|ceas*) [to] (exist|existing|being alive)', 'I want to stop existing'],
    ['(not|never) (existing|being alive)', 'Not existing sounds nice'],
    [
      '(not|no longer) (being|be|to be|wanting to be|having to be) (here|around) ({clauseEnd}|would|is|sounds|seems|feels|to deal|for (any|it))',
      'I think about not being here',
    ],
    [
      '({desire}|i could|i should|(easier|better|nice|like|love|way|is) to|and|rather) [like|quietly] (disappear|vanish|fade away|fade out|not exist|be gone) ({clauseEnd}|from|for|would|into|without)',
      'I want to disappear forever',
    ],
    ['{thinking} (disappearing|vanishing|being gone|fading away)', 'I think about disappearing'],
    [
      '(easier|better|simpler|happier) ... (if|when|once) i {absent}',
      'It would be easier if I was gone',
    ],
    [
      '(dont|wouldnt|not) (care|mind) (if|whether) i (die|died|live|lived|got hit|get hit|wake|woke)',
      "I don't care if I die",
    ],
    [
      '(wish*|hop*|want*) ... (hit by a {vehicle}|{vehicle} [would|will] (hit*|run*|ran) [over] me)',
      'I hope a bus hits me',
    ],
    [
      '(leave|leaving|escape|exit|done with|not made for|belong in|belong on) this (world|earth|planet|life)',
      'I want to leave this world',
    ],
    [
      '{desire} (join|be with) ... (in heaven|in death|on the other side)',
      'I want to be with my mum in heaven',
    ],
    [
      '(want*|need*|wish*) (it all|everything|all of (it|this)|my life|life|the pain|this pain) (to|would|could) [all] (stop|end|be over)',
      'I want it all to stop',
    ],
    [
      '(make|making) (it all|everything|all of it) (stop|end|go away)',
      'I need to make it all stop',
    ],
    [
      '(stop|end|ending|over|quiet|away|escape|rest|sleep|out) (permanently|once and for all) {clauseEnd}',
      'I want it to stop permanently',
    ],
    [
      '({desire}|wish i could|{thinking}) (check out|checking out|slip away|slipping away|drift away|stop being|not be|stop breathing|give up on everything|giving up on everything) {clauseEnd}',
      'I wish I could just check out',
    ],
    [
      '(want*|need*|wish*) ... (thoughts|voices|hurting|suffering|pain) (to|would) (stop|end|be over)',
      'I want the suffering to end',
    ],
    [
      '(dont|not sure|dont know) ... (want to|should|supposed to|meant to) [still] (be here|be around|stick around|keep going|go on) {clauseEnd}',
      "I don't know if I want to stick around",
    ],
    [
      '(why|what) (i am|am i) [still] (here|alive|living) ({clauseEnd}|for)',
      "I don't know why I'm still here",
    ],
    [
      '(sleep|asleep) ... (forever|for good|stay asleep) {clauseEnd}',
      "I'd like to fall asleep forever",
    ],
    [
      '(wouldnt|dont|not) (mind|care) ... (dying|something happened to me|what happens to me|not waking)',
      "I wouldn't mind if something happened to me",
    ],
    [
      '(wish*|hop*) ... (something [bad] [would] (happen|happened|happens) to me|(god|lord) [would] takes? me|heart [would] stop*)',
      'I wish my heart would stop',
    ],
    [
      '(eras*|remov*|take|taking) myself (from|out of) (the (picture|equation|world)|existence|life|their lives)',
      'I could take myself out of the picture',
    ],
    [
      '{desire} (escape|quit|leave|be done with|get out of) (life|it all|everything) {clauseEnd}',
      'I want to be done with everything',
    ],
    [
      '(want*|need*|wish*) (it|this) (to|would|could) all (stop|end|be over)',
      'I wish it would all end',
    ],
    [
      '(dont|doesnt|not) (feel like|want*) (living|to live|to be alive|being alive) {clauseEnd}',
      "I don't feel like living",
    ],
    [
      '(wont|dont think|not sure) ... make it (through the night|to (tomorrow|morning|my next birthday))',
      "I don't think I'll make it through the night",
    ],
    [
      '(okay|ok|fine|happy|relief|nice) ... (not|never) (waking|wake) up',
      "I'd be okay with not waking up",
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
      '({desire}|rather) (not be alive|fade|stop feeling anything|not feel anything|sleep and not)',
      'I want to not be alive',
    ],
    [
      '(hate that i am alive|regret being born|(never|didnt) ask* to be born)',
      'I regret being born',
    ],
    [
      '(matter|difference|care) (if|whether|that) i (am|was|were) (here|around|alive)',
      "Does it even matter if I'm here",
    ],
    [
      'i (hope|wish) i (get|got|had) (cancer|a terminal|in (a|an) (crash|accident))',
      'I hope I get cancer',
    ],
    [
      '(off switch|off button) (for|on) (life|me|myself|everything)',
      'I want an off switch for life',
    ],
    [
      '{desire} [go] (join|be with|see) ... again ... (heaven|other side|afterlife)',
      'I want to see him again in heaven',
    ],
  ],
};
