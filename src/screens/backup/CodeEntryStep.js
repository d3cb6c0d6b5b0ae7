import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from '../../domain/recoveryCode';
import { StepLayout } from './StepLayout';

/**
 * Asks for a recovery code, and calls `onSubmit(code)` with a normalized code of the right length.
 * `backLink` holds the props of a `LinkButton` that returns to the previous step.
 */
export function CodeEntryStep({ title, message, text, error, backLink, onChangeText, onSubmit }) {
  const [hasLengthError, setHasLengthError] = useState(false);
  // On a small phone, only the field and its error fit above the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const code = normalizeRecoveryCode(text);
  const lengthError = `A recovery code has ${RECOVERY_CODE_LENGTH} letters and numbers. This one has ${code.length}.`;

  function changeText(nextText) {
    setHasLengthError(false);
    onChangeText(nextText);
  }

  function submitCode() {
    if (code.length === RECOVERY_CODE_LENGTH) onSubmit(code);
    else setHasLengthError(true);
  }

  return (
    <StepLayout footer={<Button label="Continue" onPress={submitCode} />}>
      {!isKeyboardVisible && (
        <View style={styles.heading}>
          <IconBadge icon={KeyRound} accent="violet" size={52} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
      )}
      <TextField
        label="Recovery code"
        hint={`${code.length} of ${RECOVERY_CODE_LENGTH}. Capitals, spaces and dashes don’t matter.`}
        error={hasLengthError ? lengthError : error}
        value={text}
        variant="heading"
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <LinkButton {...backLink} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 8, paddingVertical: 8 },
});
