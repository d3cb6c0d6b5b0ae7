import { act, screen } from '@testing-library/react-native';

import {
  BREATHING_PATTERNS,
  GUIDED_JOURNALS,
  PROMPTS,
  SKILLS,
  TOOLS,
  XPEDITIONS,
} from '../../../src/data/content';
import { getContentRoute } from '../../../src/navigation/contentRoute';
import { HomeScreen } from '../../../src/screens/home/HomeScreen';
import { advanceTime, renderApp } from '../../renderApp';

// The routes are opened directly, because pressing through a list for each item takes minutes.
test.each([
  ['skill', SKILLS, (skill) => skill.practice.title],
  ['tool', TOOLS, (tool) => tool.steps[0]],
  ['prompt', PROMPTS, (prompt) => prompt.body],
  ['guided journal', GUIDED_JOURNALS, (guide) => guide.summary],
  ['breathing pattern', BREATHING_PATTERNS, (pattern) => pattern.shortTitle],
  ['Xpedition', XPEDITIONS, (xpedition) => xpedition.summary],
])('every bundled %s opens without error', async (typeName, items, getExpectedText) => {
  await renderApp();
  const stackNavigation = screen.UNSAFE_getByType(HomeScreen).props.navigation.getParent();
  for (const item of items) {
    act(() => stackNavigation.reset({ routes: [getContentRoute(item)] }));
    await advanceTime();
    expect(screen.getByText(getExpectedText(item), { exact: false })).toBeOnTheScreen();
  }
});
