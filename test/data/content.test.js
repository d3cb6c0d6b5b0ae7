import { z } from 'zod';

import {
  BREATHING_PATTERNS,
  CONTENT_ITEMS,
  getContentItem,
  GUIDED_JOURNALS,
  INTERVIEW_QUESTIONS,
  PROMPTS,
  SKILLS,
  TOOLS,
  XPEDITIONS,
} from '../../src/data/content';
import { countWords } from '../../src/domain/textEditing';
import { filterByTopic, TOPICS } from '../../src/domain/topics';

const createTextSchema = (maxLength = 5000) => z.string().min(1).max(maxLength);
const topic = z.enum(TOPICS);
const createIdSchema = (prefix) => z.string().regex(new RegExp(`^${prefix}(-[a-z0-9]+)+$`));
const reference = z.string().refine(getContentItem, 'No content item has this id.');
const starters = z.array(createTextSchema(36).endsWith('…')).min(2).max(3);
const steps = z.array(createTextSchema()).min(3).max(6);

function createItemSchema(idPrefix, type, fields) {
  return z.strictObject({
    id: createIdSchema(idPrefix),
    type: z.literal(type),
    body: createTextSchema(),
    topics: z.array(topic).min(1),
    approach: z.enum(['cbt', 'dbt', 'act', 'mindfulness', 'other']),
    durationSec: z.int().positive(),
    relatedIds: z.array(reference),
    ...fields,
  });
}

const promptSchema = createItemSchema('prompt', 'prompt', {
  title: createTextSchema(30),
  body: createTextSchema(110),
  reassurance: createTextSchema(100),
  starters,
}).omit({ durationSec: true });

const guidedJournalSchema = createItemSchema('guided', 'prompt', {
  title: createTextSchema(24),
  icon: createTextSchema(),
  summary: createTextSchema(70),
  steps: z
    .array(
      z.strictObject({
        question: createTextSchema(80),
        reassurance: createTextSchema(100),
        starters,
      }),
    )
    .min(3)
    .max(6),
  closing: createTextSchema(),
});

const toolSchema = createItemSchema('tool', 'tool', {
  title: createTextSchema(18),
  icon: createTextSchema(),
  category: z.enum(['grounding', 'body', 'selfCompassion', 'distraction', 'connection', 'sleep']),
  steps,
});

const skillSchema = createItemSchema('skill', 'skill', {
  title: createTextSchema(36),
  summary: createTextSchema(80),
  body: createTextSchema().refine(
    (body) => !/\]\(|https?:/.test(body),
    'A body has no link or image.',
  ),
  practice: z.strictObject({ title: createTextSchema(), steps }),
  relatedIds: z.array(reference.startsWith('prompt-')).length(1),
});

const breathingPatternSchema = createItemSchema('breathing', 'breathing', {
  title: createTextSchema(),
  shortTitle: createTextSchema(),
  caution: createTextSchema().nullable(),
  phases: z.array(
    z.strictObject({ kind: z.enum(['inhale', 'hold', 'exhale']), seconds: z.int().positive() }),
  ),
});

const questionSchema = z.strictObject({
  id: createIdSchema('question'),
  type: z.literal('interviewQuestion'),
  text: createTextSchema(80),
  multi: z.boolean(),
  options: z.array(
    z.strictObject({
      label: createTextSchema(60),
      weights: z.partialRecord(topic, z.int().min(1).max(3)),
    }),
  ),
});

const xpeditionSchema = z.strictObject({
  id: createIdSchema('xpedition'),
  title: createTextSchema(28),
  topic,
  summary: createTextSchema(150),
  itemIds: z.array(reference).min(4).max(12),
});

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listIds(items) {
  return items.map((item) => item.id);
}

test.each([
  ['prompts', PROMPTS, promptSchema, 160],
  ['guided journals', GUIDED_JOURNALS, guidedJournalSchema, 16],
  ['tools', TOOLS, toolSchema, 32],
  ['skills', SKILLS, skillSchema, 40],
  ['breathing patterns', BREATHING_PATTERNS, breathingPatternSchema, 3],
  ['interview questions', INTERVIEW_QUESTIONS, questionSchema, 10],
  ['Xpeditions', XPEDITIONS, xpeditionSchema, 12],
])('%s have the documented shape and valid references', (_, items, schema, minCount) => {
  expect(z.array(schema).min(minCount).safeParse(items).error?.issues).toBeUndefined();
});

test('ids are unique', () => {
  const ids = listIds([...CONTENT_ITEMS, ...INTERVIEW_QUESTIONS, ...XPEDITIONS]);
  expect(findDuplicates(ids)).toEqual([]);
});

test.each(['title', 'body', 'reassurance'])('no two prompts have the same %s', (field) => {
  expect(findDuplicates(PROMPTS.map((prompt) => prompt[field]))).toEqual([]);
});

test.each([
  ['prompts', 20, PROMPTS],
  ['guided journals', 2, GUIDED_JOURNALS],
  ['tools', 4, TOOLS],
  ['skills', 5, SKILLS],
])('each topic has enough %s (%i)', (_, minCount, items) => {
  expect(TOPICS.filter((name) => filterByTopic(items, name).length < minCount)).toEqual([]);
});

test.each(['cbt', 'dbt', 'act', 'mindfulness'])('at least five skills use %s', (approach) => {
  expect(SKILLS.filter((skill) => skill.approach === approach).length).toBeGreaterThanOrEqual(5);
});

test('each skill has 250 to 450 words', () => {
  const wordCounts = SKILLS.map((skill) => countWords(skill.body.replaceAll('## ', '')));
  expect(wordCounts.filter((count) => count < 250 || count > 450)).toEqual([]);
});

test('each trauma item says that it is fine to stop', () => {
  const items = filterByTopic(CONTENT_ITEMS, 'trauma');
  expect(listIds(items.filter((item) => !/\bstop/i.test(JSON.stringify(item))))).toEqual([]);
});

test('each pattern with a breath hold has a caution', () => {
  const hasHold = (pattern) => pattern.phases.some((phase) => phase.kind === 'hold');
  expect(BREATHING_PATTERNS.filter((pattern) => hasHold(pattern) && !pattern.caution)).toEqual([]);
});

test('each topic has an Xpedition', () => {
  expect(new Set(XPEDITIONS.map((xpedition) => xpedition.topic))).toEqual(new Set(TOPICS));
});

test('each Xpedition mixes at least three item types', () => {
  const countTypes = ({ itemIds }) => new Set(itemIds.map((id) => getContentItem(id).type)).size;
  expect(listIds(XPEDITIONS.filter((xpedition) => countTypes(xpedition) < 3))).toEqual([]);
});

test('no Xpedition lists an item twice', () => {
  expect(XPEDITIONS.flatMap(({ itemIds }) => findDuplicates(itemIds))).toEqual([]);
});
