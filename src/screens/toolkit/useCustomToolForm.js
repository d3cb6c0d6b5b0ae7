import { useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, useState } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { CUSTOM_TOOL_FIELDS, getFieldError } from '../../domain/customTool';
import { formatNumber } from '../../domain/formatting';
import { reorderToolkit } from '../../domain/toolkit';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { getTimestamp } from '../../stores/timestamps';

const FIELD_NAMES = Object.keys(CUSTOM_TOOL_FIELDS);

const DISCARD_CONFIRMATION = {
  icon: CircleAlert,
  title: 'Discard your changes?',
  message: 'What you’ve written here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Edits the custom tool `toolId`, or a new one when it is undefined. Returns `submit()` and
 * `getFieldProps(name)` for a `TextField`. Closing the screen with unsaved text asks first.
 */
export function useCustomToolForm(toolId) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { clock } = useServices();
  const { customTools, toolkit } = useStores();
  const [storedTool] = useState(() => customTools.getRecord(toolId));
  const initialValues = { title: storedTool?.title ?? '', steps: storedTool?.steps ?? '' };
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSavedRef = useRef(false);
  const hasChanges = FIELD_NAMES.some((name) => values[name].trim() !== initialValues[name]);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isSavedRef.current || (await confirm(DISCARD_CONFIRMATION));
    if (canLeave) navigation.dispatch(data.action);
  });

  function createTool(fields) {
    const id = customTools.createId();
    customTools.save({ id, ...fields, createdAt: getTimestamp(clock) });
    toolkit.update((value) => reorderToolkit(value, [id]));
  }

  // After a failed write the tool stays in memory, and the previous screen's banner offers Retry.
  function submit() {
    setHasSubmitted(true);
    if (isSavedRef.current || FIELD_NAMES.some((name) => getFieldError(name, values[name]))) return;
    isSavedRef.current = true;
    const fields = { title: values.title.trim(), steps: values.steps.trim() };
    if (!storedTool) createTool(fields);
    else if (hasChanges) customTools.save({ ...storedTool, ...fields });
    navigation.goBack();
  }

  // The inputs have no `maxLength`, which would silently cut pasted text.
  function getFieldProps(name) {
    const { length } = values[name].trim();
    return {
      value: values[name],
      hint: `${formatNumber(length)} of ${formatNumber(CUSTOM_TOOL_FIELDS[name].maxLength)}`,
      error: hasSubmitted || length > 0 ? getFieldError(name, values[name]) : null,
      onChangeText: (text) => setValues((current) => ({ ...current, [name]: text })),
    };
  }

  return { getFieldProps, submit };
}
