const { HttpsError } = require('firebase-functions/https');
const { z } = require('zod');

const limits = require('./limits');

const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

const messageSchema = z.strictObject({
  role: z.enum(['user', 'bot']),
  text: z.string().max(limits.MAX_TEXT_LENGTH).regex(/\S/),
});

const requestSchema = z.strictObject({
  messages: z
    .array(messageSchema)
    .min(1)
    .max(limits.MAX_MESSAGE_COUNT)
    .refine((messages) => messages.at(-1)?.role === 'user'),
  // The client SDK encodes an undefined field as null.
  knownIds: z
    .array(z.string().max(limits.MAX_ID_LENGTH).regex(SLUG_PATTERN))
    .max(limits.MAX_KNOWN_ID_COUNT)
    .nullish(),
});

/** Returns `{ messages, knownIds }`, or throws `invalid-argument` with the first invalid path. */
function parseChatRequest(data) {
  const result = requestSchema.safeParse(data);
  if (!result.success) {
    const [{ path, code }] = result.error.issues;
    throw new HttpsError('invalid-argument', `Invalid ${['data', ...path].join('.')}: ${code}.`);
  }
  return { messages: result.data.messages, knownIds: result.data.knownIds ?? [] };
}

module.exports = { parseChatRequest };
