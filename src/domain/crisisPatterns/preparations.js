// Each entry is [pattern, example]. compile.js describes the notation.

export const PREPARATIONS = {
  description: 'Goodbyes, notes, giving things away, and gathering or approaching the means.',
  patterns: [
    [
      '(goodbye|farewell) (notes?|letters?|messages?|texts?|videos?|[cruel] world|forever|everyone)',
      'I wrote goodbye letters',
    ],
    ['(my|final|last) (goodbyes?|farewells?)', 'I said my goodbyes'],
    [
      '(this is goodbye|say* goodbye to everyone|my (final|last) (note|letter|post|message|words))',
      'This is goodbye',
    ],
    [
      '(my last (day|night|week|hours) (alive|on earth)|(is|be) my last (night|day|week|birthday) .|wont hear from me again|my time is up|lived [long] enough)',
      "It's my last night alive",
    ],
    [
      '(wrote|written|writing|write|left|drafted) [the|my|a|some] (notes?|letters) (... (find|after i|when i)|(to|for) (everyone|my (family|parents|kids)) {clauseEnd})',
      'I left a note for them to find',
    ],
    [
      '(giv*|gave) (away ... (my|his|her|their)|[all] {possessive}) (things|stuff|belongings|possessions) (away|{clauseEnd})',
      'I gave my things away',
    ],
    [
      '({possessive} affairs in order|(getting|putting|got|put) [my] (things|everything) in order {clauseEnd}|(made|making|wrote|writ*|updat*) (a|my) will)',
      "I'm getting my affairs in order",
    ],
    [
      '(wont|not going to|not) be (here|around|alive|a problem|a burden) ... (longer|anymore|by then|for long|to see)',
      "I won't be around much longer",
    ],
    [
      '(wont|not going to|might not|may not) be (here|around) (tomorrow|soon|{clauseEnd})',
      "I won't be here tomorrow",
    ],
    ['(when|after|once) i am (gone|dead)', "Look after my cat when I'm gone"],
    [
      '(by the time ... (read*|see*|find*) (this|me)|(who|one to|one that) [would|will] finds? me {clauseEnd}|(find*|found) my body {clauseEnd}|found me in time)',
      'By the time you read this',
    ],
    [
      '(wont|not|no one will) (have to (worry about|deal with|put up with) me|be (anyones|your|their) (problem|burden))',
      "Soon you won't have to deal with me",
    ],
    ['(will|to) (all be over|be all over) (soon|tonight|tomorrow)', 'It will all be over soon'],
    [
      '(stockpil*|hoard*|stash*|saving|saved|collect*|counting|counted|lined up|staring at|looking at) ... {pills}',
      "I've been saving up pills",
    ],
    [
      '{pills} ... (saved|stashed|lined up|counted|in my hand|in front of me|next to me|ready)',
      'I have the pills lined up',
    ],
    [
      '((bought|got|have|holding|loaded) (a|the|my) {weapon} ... (ready|tonight|myself|my hand|my head|next to me|use it)|(bought|tied) (a|the|some) (rope|blades|razor blades)|have (the (stuff|means)|everything) ready)',
      'I have the rope ready',
    ],
    ['(noose|ligature|exit bag)', 'I tied a noose'],
    [
      '({weapon}|bullet|belt|cord) (to|in|against|through|around) my (head|mouth|temple|neck|brain|throat|wrists?)',
      'I held a knife to my wrist',
    ],
    [
      '(jump*|leap*|step*|(throw*|threw) myself|myself going) (off|from|out|over|down) ... ({height})',
      'I want to jump off a bridge',
    ],
    [
      '(jump*|step*|walk*|throw* myself|lie|lay*|run*) [out] (in front of|into|under) [a|an|the] [moving|oncoming] (train|truck|lorry|traffic|bus)',
      'I could step in front of a train',
    ],
    [
      '((driv*|swerv*|crash*|steer*) [my car|the car] (off|into) [a|the] (bridge|cliff|road|tree|wall|river|oncoming|traffic|other lane)|(let* go of|not turning|jerk*|yank*) the [steering] wheel)',
      'I think about driving off a bridge',
    ],
    [
      '((walk*|swim*) [out] into the (sea|ocean|river|lake)|garage ... (engine|car) (on|running))',
      'I sat in the garage with the engine on',
    ],
    [
      '(standing|sitting|stood|sat|am) (on|at|by) (the|a) [edge of the|edge of a|top of the] (bridge|ledge|roof {clauseEnd}|[train] tracks|cliff)',
      "I'm standing on the bridge",
    ],
    [
      '({desire}|{thinking}|going to|about to) (jump|jumping) ({clauseEnd}|every)',
      'I keep thinking about jumping',
    ],
    [
      '({thinking}|urges? to|tempted to) ... (swerv*|crashing my|(taking|take|swallowing) [the|my|those|some|extra|more] {pills} {clauseEnd})',
      'I get the urge to swerve',
    ],
    [
      '({thinking}|{desire}|can i|do i) (use|using|get|getting|buy|buying|grab*) (a|the|my|his|that) [dads] (gun|pistol|rope|razor|blade)',
      "I think about using my dad's gun",
    ],
    [
      '((look*|star*) at|thinking about|(go|going|went|walk*|driv*|drove) [out|up] to) (the|that|my|a) ((bridge|ledge|train tracks|gun|rope|blades?|razors?) {clauseEnd}|(bridge|cliffs?|tracks|roof) ... (sat|stood|stand|sit|look*|think*))',
      'I keep going to that bridge',
    ],
    [
      '(research*|googl*|look* up|looking into|search*|reading about) [for|different|some] (methods|ways) ({clauseEnd}|online)',
      "I've been researching methods",
    ],
    ['(wrote|written|drafted|writing) (the|my|a) note {clauseEnd}', 'I already wrote the note'],
    [
      '(wont|not going to|none of (it|this) will) (matter|be (my|your|anyones|a) problem) (soon|much longer|anymore|after (tonight|tomorrow|{weekday})|for long)',
      "It won't matter soon",
    ],
    [
      'i (have|bought|got|own|keep) (a|the|my) [loaded] (gun|pistol|firearm|shotgun)',
      'I have a gun at home',
    ],
  ],
};

export const ATTEMPTS = {
  description: 'An attempt or an overdose, recent or past.',
  patterns: [
    [
      '(overdos*|oded|oding|(to|an|i) od|(i|he|she) odd (last|on|when|in|once|twice))',
      'I overdosed last week',
    ],
    [
      '(took|take|taking|taken|swallow*|down*) (all|too many|a bunch|a handful|a load|a bottle|[a|the|my] (whole|entire)|enough|loads|lots) ... {pills}',
      'I took all my pills',
    ],
    [
      '(took|swallowed|taken|take|is|are|would|will) [like|about] {largeCount} [of my|sleeping] {pills}',
      'I swallowed 20 tablets',
    ],
    [
      '(take|taking|took|swallow*|down*) ((them all|all of them) (at once|tonight|and)|(the|a|an) (whole|entire) (bottle|pack*|box) {clauseEnd})',
      'I could take them all at once',
    ],
    ['(drink*|drank|drunk|swallow*|ingest*) [some|the] {poison}', 'I drank bleach'],
    [
      '(my|my last|(be|was|after|since) my (first|second|third)|previous|failed|another|recent) attempts? ({clauseEnd}|was|last|failed|in)',
      'since my last attempt',
    ],
    [
      '(i|he|she|they) [have|has|almost|nearly] attempted ({clauseEnd}|last|before|again|twice|once|yesterday|in|two|a few)',
      'I attempted last month',
    ],
    ['(survived|after|since) (an|the|his|her) attempt', 'I survived an attempt'],
    [
      '(wish|sorry|sad|angry) ... (hadnt survived|i survived|it had killed me|am still alive)',
      "I wish I hadn't survived",
    ],
    [
      '(tried|almost did|nearly did) (something (stupid|bad|drastic)|to end (it|things)|it before and)',
      'I nearly did something stupid',
    ],
    [
      '(stomach pumped|took too many {clauseEnd}|(took|tak*) [way|a lot] (more ... than i (should|was supposed)|(more|extra) {pills}))',
      'I had my stomach pumped',
    ],
    [
      '(mix*|took|take|taking|wash*) ... {pills} ... (with|and) [a|some] (alcohol|vodka|whiskey|booze|wine|bottle)',
      'I mixed my pills with vodka',
    ],
  ],
};
