import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { FeatureGrid } from './FeatureGrid';

export function ExploreScreen() {
  return (
    <Screen isTab title="Explore">
      <ScrollBody isAboveBar>
        <FeatureGrid />
      </ScrollBody>
    </Screen>
  );
}
