import { render, screen } from '@testing-library/react-native';

import { Landscape } from '../../src/components/illustrations/Landscape';
import { MoodFace } from '../../src/components/illustrations/MoodFace';
import { SpotIllustration } from '../../src/components/illustrations/SpotIllustration';
import { TopicLandscape } from '../../src/components/illustrations/TopicLandscape';
import { TopicThumbnail } from '../../src/components/illustrations/TopicThumbnail';
import { MOODS } from '../../src/domain/moods';
import { TOPICS } from '../../src/domain/topics';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

// The other tests mock the library. The real one throws or warns on an invalid prop.
jest.unmock('react-native-svg');

const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'];
const SPOT_NAMES = [
  'journal',
  'search',
  'calendar',
  'insights',
  'sketchbook',
  'backpack',
  'toolkit',
  'breathing',
  'interview',
  'xpedition',
  'chat',
  'chatOff',
  'offline',
  'error',
  'lock',
  'backup',
  'privacy',
];

function expectPaths(illustration, appearance) {
  render(<ThemeProvider appearance={appearance}>{illustration}</ThemeProvider>);
  expect(screen.root.findAll((node) => node.type === 'RNSVGPath').length).toBeGreaterThan(0);
}

describe.each(['light', 'dark'])('react-native-svg in the %s theme', (appearance) => {
  test.each(TIMES_OF_DAY)('renders the %s landscape', (timeOfDay) => {
    expectPaths(<Landscape timeOfDay={timeOfDay} />, appearance);
  });

  test.each(TOPICS)('renders the %s landscape', (topic) => {
    expectPaths(<TopicLandscape topic={topic} />, appearance);
  });

  test.each(TOPICS)('renders the %s thumbnail', (topic) => {
    expectPaths(<TopicThumbnail topic={topic} />, appearance);
  });

  test.each(SPOT_NAMES)('renders the %s spot illustration', (name) => {
    expectPaths(<SpotIllustration name={name} />, appearance);
  });

  test.each(MOODS)('renders the face of mood %i', (mood) => {
    expectPaths(<MoodFace mood={mood} />, appearance);
  });
});
