import { RestrictedContext } from '../hooks/useIsRestricted';
import { ROUTES } from './routes';
import { StackNavigator } from './StackNavigator';

const ROUTE_NAMES = [ROUTES.crisisHelp, ROUTES.breathingSession];

/** Shows the screen `component`, from which only Crisis Help and its breathing session open. */
export function RestrictedNavigator({ name, component }) {
  return (
    <RestrictedContext value>
      <StackNavigator rootName={name} rootComponent={component} routeNames={ROUTE_NAMES} />
    </RestrictedContext>
  );
}
