import { format } from 'node:util';

// Printed under Jest by ReanimatedSwipeable, the draggable list and the bottom sheet.
const KNOWN_LIBRARY_OUTPUT = [
  /callbacks .*are worklets/,
  /InteractionManager has been deprecated/,
  /Couldn't find the scrollable node handle id/,
];

let unexpectedOutput = [];

for (const method of ['log', 'info', 'warn', 'error']) {
  console[method] = (...values) => {
    const message = format(...values);
    if (!KNOWN_LIBRARY_OUTPUT.some((pattern) => pattern.test(message))) {
      unexpectedOutput.push(`console.${method}: ${message}`);
    }
  };
}

afterEach(() => {
  const messages = unexpectedOutput;
  unexpectedOutput = [];
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
