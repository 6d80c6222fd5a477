import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import type { Attachment } from '../../domain/records/attachment';
import { useServices } from '../../hooks/appContext';
import { GAP } from '../../styles/metrics';
import { FileThumbnail } from './FileThumbnail';

interface ImageTileRowProps {
  images: Attachment[];
  columnCount: number;
}

export function ImageTileRow({ images, columnCount }: ImageTileRowProps) {
  const navigation = useNavigation();
  const { attachmentService } = useServices();

  return (
    <View style={styles.row}>
      {images.map(({ id, displayName, mimeType, relPath }) => (
        <Touchable
          key={id}
          aria-label={`${displayName}, picture`}
          onPress={() => navigation.navigate('AttachmentViewer', { attachmentId: id })}
          style={[styles.tile, { width: `${100 / columnCount}%` }]}
        >
          <FileThumbnail uri={attachmentService.getStoredFileUri(relPath)} mimeType={mimeType} />
          <AppText variant="secondary" color="text" numberOfLines={2}>
            {displayName}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -GAP / 2, paddingBottom: GAP },
  tile: { gap: 4, paddingHorizontal: GAP / 2 },
});
