import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

export function ErrorScreen({ onRetry }) {
  return (
    <Screen isTab title="Tarn">
      <ScrollBody>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="That was Tarn, not you. Everything you’ve saved is still on this phone."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
