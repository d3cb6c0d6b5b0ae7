import { screen } from '@testing-library/react-native';

import { getContentItem } from '../../../src/data/content';
import { press, renderApp } from '../../renderApp';
import { buildPractice, buildPracticeValue } from '../../support/skillData';

const SKILL = getContentItem('skill-body-alarm');
const SKILL_ROW_NAME = /^Why your body sounds the alarm/;

async function openSkillsStudio(seed) {
  await renderApp(seed);
  await press('Explore', 'tab');
  await press(/^Skills Studio/);
}

test('the topic and approach filters apply together', async () => {
  await openSkillsStudio();
  await press('Fear', 'radio');
  await press('CBT', 'radio');
  expect(screen.getAllByRole('button', { name: /min read/ })).toHaveLength(3);
});

test('the no-match state offers the other approaches of the topic', async () => {
  await openSkillsStudio();
  await press('Anxiety', 'radio');
  await press('DBT', 'radio');
  expect(screen.getByText('No skills match both')).toBeOnTheScreen();
  await press('Show all approaches');
  expect(screen.getAllByRole('button', { name: /min read/ })).toHaveLength(5);
});

test('a skill shows its sections as headings and its practice steps', async () => {
  await openSkillsStudio();
  await press(SKILL_ROW_NAME);
  expect(screen.getByRole('heading', { name: 'An old alarm system' })).toBeOnTheScreen();
  expect(screen.getByText(SKILL.practice.steps[0])).toBeOnTheScreen();
});

test('Mark practised adds today to the history', async () => {
  await openSkillsStudio({ data: { skillPractice: buildPracticeValue([buildPractice()]) } });
  await press(SKILL_ROW_NAME);
  await press('Mark practised');
  expect(screen.getByText('Practised on 2 days')).toBeOnTheScreen();
  expect(screen.getByText('Practised today')).toBeOnTheScreen();
});

test('the list marks a skill that has just been practised', async () => {
  await openSkillsStudio();
  await press(SKILL_ROW_NAME);
  await press('Mark practised');
  await press('Go back');
  expect(screen.getByRole('button', { name: /^Why your body.*Practised$/ })).toBeOnTheScreen();
});

test('the related prompt opens the editor', async () => {
  await openSkillsStudio();
  await press(SKILL_ROW_NAME);
  await press('Write about this');
  expect(screen.getByLabelText('Entry text')).toBeOnTheScreen();
  expect(screen.getByText(getContentItem(SKILL.relatedIds[0]).body)).toBeOnTheScreen();
});
