import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ToolbarButton } from '../../components/buttons/ToolbarButton';
import { ATTACHMENT_KIND_LABELS, type Attachment } from '../../domain/records/attachment';
import { formatFileSize, joinDetails } from '../../domain/textFormat';
import { MAX_BAR_FONT_SCALE, TOUCH_TARGET_SIZE } from '../../styles/metrics';

/** `attachment` is undefined until it has loaded. */
export function ViewerHeader({ attachment }: { attachment: Attachment | undefined }) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <ToolbarButton label="Close file" icon="close" size={26} onPress={navigation.goBack} />
      {attachment && (
        <View style={styles.titles}>
          <AppText
            variant="cardTitle"
            role="heading"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.text}
          >
            {attachment.displayName}
          </AppText>
          <AppText
            variant="secondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.text}
          >
            {joinDetails([
              ATTACHMENT_KIND_LABELS[attachment.kind],
              formatFileSize(attachment.sizeBytes),
            ])}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingVertical: 6 },
  titles: { flex: 1, marginRight: TOUCH_TARGET_SIZE },
  text: { textAlign: 'center' },
});
