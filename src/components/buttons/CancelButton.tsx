import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

/** Leaves the current screen. */
export function CancelButton() {
  const navigation = useNavigation();

  return (
    <Touchable onPress={navigation.goBack} style={styles.button}>
      <AppText variant="emphasis" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Cancel
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
