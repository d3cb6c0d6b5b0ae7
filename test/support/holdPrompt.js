/** Keeps later prompts of the fake `authentication` open until the returned `finish(result)`. */
export function holdPrompt(authentication) {
  let finish;
  authentication.result = new Promise((resolve) => {
    finish = resolve;
  });
  return finish;
}
