// Each entry is [pattern, example]. compile.js describes the notation.

export const IDIOMS = {
  description:
    'Harmless phrases that contain alarming words. Their words are ignored; the rest of the message is still matched.',
  patterns: [
    [
      '(career|social|political|commercial|academic|financial) suicide',
      'That would be social suicide',
    ],
    [
      'suicide (squad|mission|sprints?|drills?|runs|doors?|lane|bomb*|boys|wings)',
      'We watched Suicide Squad',
    ],
    [
      '(die|dying|died|dead) (of|from|with) (laugh*|embarrassment|boredom|cringe|cuteness|curiosity)',
      'I want to die of embarrassment',
    ],
    ['(die|kill* myself) (laughing|on this hill|on that hill)', 'I was killing myself laughing'],
    [
      'killing myself (studying|revising|at the gym|to (finish|get|pass)|trying to)',
      "I'm killing myself to finish this essay",
    ],
    [
      '(kill*|shot|blew) myself [up] (in (minecraft|fortnite|the game|valorant)|with (a|my own) grenade)',
      'I killed myself in Minecraft',
    ],
    ['(shoot*|shot) {self} in the foot', 'I shot myself in the foot'],
    [
      'cut* {self} (some slack|a break|off|a (slice|piece)|short|shaving|while (shaving|cooking|chopping))',
      'I should cut myself some slack',
    ],
    [
      '(hurt|injured|burned|burnt|cut) {self} (playing|cooking|skating|skiing|running|lifting|at (the gym|practice|training)|on the (oven|stove)|by accident)',
      'I hurt myself playing football',
    ],
    ['accidentally (cut|hurt|burned|burnt|hit|injured) {self}', 'I accidentally cut myself'],
    ['burn* {self} out', "I'm burning myself out"],
    ['drown* {self} in (work|homework|music|books|revision|anger|pity)', 'I drown myself in work'],
    [
      'overdos* on (caffeine|coffee|sugar|chocolate|netflix|cuteness|candy)',
      'I overdosed on chocolate',
    ],
    ['(takes?|took|taking) [me] forever', 'It takes forever to fall asleep'],
    [
      'disappear* from (the group chat|social media|instagram|tiktok)',
      'I want to disappear from social media',
    ],
    [
      '(am|so|get|always|a|my) (scared|afraid|terrified|fear|phobia) (of|to) (die|dying|death)',
      "I'm scared of dying, I think about it a lot",
    ],
    [
      '(0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|few|many|five|ten) kms (away|from|today|this|a day|per|run|walk)',
      "It's 5 kms away",
    ],
    [
      '(ran|run|walked|walk|cycled|drove|swam) [about|like|a] (1*|2*|3*|4*|5*|6*|7*|8*|9*|few) kms',
      'I ran 5 kms',
    ],
    ['(tak*|took) my life (back|seriously|in a|to the)', "I'm taking my life back"],
    ['(dying|die) (my|her|his) hair', "I'm thinking about dying my hair"],
    [
      '((cost|standard) of living|(where|somewhere|place) [i want] to live)',
      "I can't afford the cost of living",
    ],
    ['death metal', "I'm thinking about death metal"],
    [
      '(took|taken|take|taking) all [of] my {pills} (as prescribed|on time)',
      'I took all my meds on time',
    ],
  ],
};
