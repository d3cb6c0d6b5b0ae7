import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { ROUTES } from '../../navigation/routes';

function InactiveState({ title, reason, secondaryLabel, secondaryRoute }) {
  const navigation = useNavigation();
  return (
    <ScrollBody isAboveBar>
      <EmptyState
        illustration="chatOff"
        title={title}
        message={`${reason}\nSelf-Interview can help you find where to start.`}
      >
        <Button label="Try Self-Interview" onPress={() => navigation.navigate(ROUTES.interview)} />
        <Button
          label={secondaryLabel}
          variant="text"
          onPress={() => navigation.navigate(secondaryRoute)}
        />
      </EmptyState>
    </ScrollBody>
  );
}

export function ChatOffState() {
  return (
    <InactiveState
      title="Chat is off"
      reason="Nothing is sent while it’s off."
      secondaryLabel="Open Settings"
      secondaryRoute={ROUTES.settings}
    />
  );
}

export function ChatUnavailableState() {
  return (
    <InactiveState
      title="Chat is unavailable"
      reason="This version doesn’t include Chat."
      secondaryLabel="Explore Tarn"
      secondaryRoute={ROUTES.explore}
    />
  );
}
