export function createFakeHaptics() {
  const playedCues = [];

  return {
    playedCues,

    async play(cue) {
      playedCues.push(cue);
    },
  };
}
