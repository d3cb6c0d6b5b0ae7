import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { LakeBackground } from './LakeBackground';

/** Covers every screen and overlay while the app is not active, as in the app switcher. */
export function PrivacyCover() {
  if (useIsAppActive()) return null;
  return (
    <View aria-hidden testID="privacy-cover" style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <LakeBackground>
        <Text variant="promptLarge" color="onHeader" allowFontScaling={false} style={styles.name}>
          Tarn
        </Text>
      </LakeBackground>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 96, fontSize: 48, lineHeight: 62 },
});
