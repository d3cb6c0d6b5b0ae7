import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/DoubleTapGuard';
import { advanceTime, press } from '../renderApp';

/** Presses the control `name` after `DOUBLE_TAP_INTERVAL_MS`, so that it is not a double tap. */
export async function pressAfterDelay(name, role) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await press(name, role);
}
