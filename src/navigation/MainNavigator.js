import { ScreenNoticeContext } from '../components/Screen';
import { StorageNotice } from '../screens/recovery/StorageNotice';
import { ROUTES } from './routes';
import { SCREENS } from './screens';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { TABS } from './tabs';
import { useReminderNavigation } from './useReminderNavigation';

const STACK_ROUTE_NAMES = Object.keys(SCREENS).filter((name) => !TABS[name]);
const STORAGE_NOTICE = <StorageNotice />;

export function MainNavigator() {
  const containerProps = useReminderNavigation();
  return (
    <ScreenNoticeContext value={STORAGE_NOTICE}>
      <StackNavigator
        rootName={ROUTES.tabs}
        rootComponent={TabNavigator}
        routeNames={STACK_ROUTE_NAMES}
        {...containerProps}
      />
    </ScreenNoticeContext>
  );
}
