import { memo } from 'react';

import { useTheme } from '../../theme/ThemeProvider';
import { Panorama } from './terrain';
import { getTopicPalette } from './topicPalettes';
import { TopicScene } from './TopicScene';

/** The landscape of `topic` on a transparent sky; draw it over the getTopicSky gradient. */
export const TopicLandscape = memo(function TopicLandscape({ topic, height = 130, style }) {
  const { isDark } = useTheme();
  return (
    <Panorama height={height} style={style}>
      <TopicScene topic={topic} palette={getTopicPalette(topic, isDark)} />
    </Panorama>
  );
});
