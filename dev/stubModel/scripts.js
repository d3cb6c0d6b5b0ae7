const SCRIPTED_NOTICE = '(Scripted reply from the development stub.)';

// The first script whose pattern matches is used. Each card pattern selects one of knownIds.
const SCRIPTS = [
  {
    pattern: /\/crisis\b|suicid|kill myself|hurt myself/i,
    reply: "I'm glad you told me. Please talk to someone you trust now, and open Crisis Help.",
    cardPatterns: [],
    isCrisis: true,
  },
  {
    pattern: /calm|panic|overwhelm/i,
    reply: "That sounds like a lot at once. Let's slow it down, one breath at a time.",
    cardPatterns: [/^breathing-even$/, /^tool-.*(anchor|panic)/],
  },
  {
    pattern: /anxi|worr|nervous|stress|scared|afraid/i,
    reply: 'Feeling on edge is tiring. Would it help to come back to the room for a minute?',
    cardPatterns: [/^tool-five-senses$/, /^skill-.*(worr|anxi)/],
  },
  {
    pattern: /sleep|awake|tired/i,
    reply: "It's hard when your mind won't settle. One of these might help you wind down.",
    cardPatterns: [/^tool-awake-at-night$/, /^breathing-even$/],
  },
  {
    pattern: /angry|anger|furious|annoyed/i,
    reply: 'It sounds like something really got to you. A short pause can make room to choose.',
    cardPatterns: [/^tool-step-away$/, /^skill-.*anger/],
  },
  {
    pattern: /lonely|alone|friend|left out/i,
    reply: 'Feeling far from people hurts. Is there someone who is easy to say hello to?',
    cardPatterns: [/^tool-low-effort-hello$/, /^prompt-.*(friend|lonel)/],
  },
  {
    pattern: /\b(sad|low|down|unhappy|crying)\b/i,
    reply: "That sounds heavy. You don't have to fix it all today; something small is enough.",
    cardPatterns: [/^tool-kind-voice$/, /^tool-comfort-kit$/],
  },
  {
    pattern: /happy|proud|excited|grateful/i,
    reply: "That's good to hear. Would you like to stay with the feeling a little longer?",
    cardPatterns: [/^tool-make-it-last$/, /^tool-three-good-things$/],
  },
];

const DEFAULT_SCRIPT = {
  reply: 'Thank you for telling me. What feels biggest right now?',
  cardPatterns: [/^tool-/],
};

/** Returns the structured model output for the user's `text`. */
function createScriptedOutput(text, knownIds) {
  const script = SCRIPTS.find(({ pattern }) => pattern.test(text)) ?? DEFAULT_SCRIPT;
  return {
    reply: `${script.reply} ${SCRIPTED_NOTICE}`,
    cardIds: script.cardPatterns.flatMap(
      (pattern) => knownIds.find((id) => pattern.test(id)) ?? [],
    ),
    isCrisis: script.isCrisis ?? false,
  };
}

module.exports = { createScriptedOutput };
