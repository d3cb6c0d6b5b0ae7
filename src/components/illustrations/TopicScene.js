import { HorizonGlow } from './terrain';
import { CabinScene, CanyonScene, MeadowScene, SummitScene } from './topicLandScenes';
import { BridgeScene, LighthouseScene, RainScene, SailboatScene } from './topicWaterScenes';

const SCENES = {
  anxiety: SailboatScene,
  fear: LighthouseScene,
  happiness: MeadowScene,
  sadness: RainScene,
  anger: CanyonScene,
  relationships: BridgeScene,
  trauma: CabinScene,
  bestSelf: SummitScene,
};

/** The layers of `topic` in panorama coordinates. Every motif is centred near x = 340. */
export function TopicScene({ topic, palette }) {
  const Scene = SCENES[topic];
  return (
    <>
      <HorizonGlow palette={palette} />
      <Scene palette={palette} />
    </>
  );
}
