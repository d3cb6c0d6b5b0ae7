import { Alert, DevSettings } from 'react-native';

import { FAILURE_LABELS } from '../failures';
import { createActions } from './actions';

/** Adds the dev controls to React Native's developer menu. */
export function addDeviceMenuItems(controls) {
  for (const { label, run } of createActions(controls)) {
    DevSettings.addMenuItem(`Tarn: ${label}`, run);
  }
  for (const [name, label] of Object.entries(FAILURE_LABELS)) {
    DevSettings.addMenuItem(`Tarn: toggle “${label}”`, () => {
      const isEnabled = !controls.isFailureEnabled(name);
      controls.setFailure(name, isEnabled);
      Alert.alert(`${label}: ${isEnabled ? 'on' : 'off'}`);
    });
  }
}
