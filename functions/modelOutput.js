const { z } = require('zod');

// Has no length bounds, because endpoints differ in the JSON Schema keywords that they accept.
const modelOutputSchema = z.object({
  reply: z.string(),
  cardIds: z.array(z.string()),
  isCrisis: z.boolean(),
});

module.exports = { modelOutputSchema };
