import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../renderApp';

describe('introduction', () => {
  test('says what Tarn is, that writing stays on the phone and that it is not therapy', async () => {
    await renderApp({ isFirstRun: true });
    expect(screen.getByText('Welcome to Tarn')).toBeOnTheScreen();
    await press('Next');
    expect(screen.getByText('Your words stay with you')).toBeOnTheScreen();
    await press('Next');
    expect(screen.getByText('Tarn isn’t therapy')).toBeOnTheScreen();
    await press('Get started');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('does not return after Skip and a relaunch', async () => {
    const app = await renderApp({ isFirstRun: true });
    await press('Skip');
    await app.relaunch();
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('opens Crisis Help in one tap', async () => {
    await renderApp({ isFirstRun: true });
    await press('Need help now?');
    expect(screen.getByText('Call 988')).toBeOnTheScreen();
  });
});
