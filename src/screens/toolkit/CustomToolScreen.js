import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { SpotIllustration } from '../../components/illustrations/SpotIllustration';
import { Screen } from '../../components/Screen';
import { useBodyStyle } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/layout';
import { useCustomToolForm } from './useCustomToolForm';

// Keeps the line below the focused field, which holds its error, above the keyboard.
const KEYBOARD_OFFSET = 56;

export function CustomToolScreen({ route }) {
  const toolId = route.params?.toolId;
  const { getFieldProps, submit } = useCustomToolForm(toolId);
  const bodyStyle = useBodyStyle();
  const stepsInputRef = useRef(null);
  return (
    <Screen title={toolId ? 'Edit tool' : 'New tool'}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bodyStyle}
      >
        <View style={styles.introduction}>
          <SpotIllustration name="toolkit" size={72} />
          <View style={styles.introductionTexts}>
            <Text role="heading" variant="heading">
              What already helps you?
            </Text>
            <Text variant="caption" color="textSecondary">
              Write it the way you’d want to read it on a hard day. It stays on this phone.
            </Text>
          </View>
        </View>
        <TextField
          label="Title"
          placeholder="Like “Tea by the window”"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => stepsInputRef.current.focus()}
          {...getFieldProps('title')}
        />
        <TextField
          ref={stepsInputRef}
          label="Steps"
          placeholder="What do you do first? What comes next?"
          variant="entry"
          multiline
          scrollEnabled={false}
          style={styles.stepsInput}
          {...getFieldProps('steps')}
        />
        <Button label="Save tool" onPress={submit} style={styles.saveButton} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, marginBottom: 4 },
  introductionTexts: { flex: 1, gap: 2 },
  stepsInput: { minHeight: 200 },
  saveButton: { marginTop: 'auto' },
});
