import { useEffect, useRef, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Tracks the caret of a multiline TextInput, which takes `inputProps` and must call
 * `releaseSelection` on each text change. `getCaretIndex` returns undefined before the first focus.
 */
export function useCaret() {
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  const isKeyboardOpeningRef = useRef(false);
  // Set only by `moveCaret`: a controlled selection interrupts IME composition.
  const [requestedSelection, setRequestedSelection] = useState(undefined);

  // Focusing reports the native selection, so it has to follow the commit of the requested one.
  useEffect(() => {
    if (requestedSelection) inputRef.current.focus();
  }, [requestedSelection]);

  // The keyboard shrinks the input after a tap has placed the caret, and iOS scrolls to the caret
  // on `setSelection` but not on layout. The event repeats during IME composition, hence the flag.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const selection = selectionRef.current;
      if (isKeyboardOpeningRef.current && selection) {
        inputRef.current.setSelection(selection.start, selection.end);
      }
      isKeyboardOpeningRef.current = false;
    });
    return () => subscription.remove();
  }, []);

  function moveCaret(caretIndex) {
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setRequestedSelection(selectionRef.current);
  }

  function releaseSelection() {
    isKeyboardOpeningRef.current = false;
    setRequestedSelection(undefined);
  }

  const inputProps = {
    ref: inputRef,
    selection: requestedSelection,
    onFocus() {
      isKeyboardOpeningRef.current = true;
    },
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
      setRequestedSelection(undefined);
    },
  };

  return {
    inputProps,
    getCaretIndex: () => selectionRef.current?.end,
    moveCaret,
    releaseSelection,
  };
}
