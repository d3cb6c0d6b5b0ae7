import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../renderApp';
import { buildEntry } from '../../support/seedData';

test('opens an entry in the editor', async () => {
  await renderApp({ data: { journal: [buildEntry({ text: 'A long walk' })] } });
  await press('Journal');
  await press(/^Free write/);
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('A long walk');
});
