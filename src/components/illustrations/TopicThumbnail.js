import { memo } from 'react';

import { useTheme } from '../../theme/ThemeProvider';
import { Canvas } from './Canvas';
import { GradientPath } from './primitives';
import { getTopicPalette } from './topicPalettes';
import { TopicScene } from './TopicScene';

export const TopicThumbnail = memo(function TopicThumbnail({ topic, size = 56 }) {
  const { isDark } = useTheme();
  const palette = getTopicPalette(topic, isDark);
  return (
    <Canvas viewBox="285 10 110 110" width={size} height={size} style={{ borderRadius: size / 4 }}>
      <GradientPath d="M280 0h120v100H280z" colors={palette.sky} />
      <TopicScene topic={topic} palette={palette} />
    </Canvas>
  );
});
