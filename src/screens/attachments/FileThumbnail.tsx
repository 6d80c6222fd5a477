import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { isImageType } from '../../domain/fileTypes';
import type { AttachmentMimeType } from '../../domain/records/attachment';
import { CONTROL_RADIUS } from '../../styles/metrics';

interface FileThumbnailProps {
  uri: string;
  mimeType: AttachmentMimeType;
  /** The side length. Without it the thumbnail is as wide as its parent. */
  size?: number;
}

/** A square that shows an image, or an icon for a PDF and for an image that does not load. */
export function FileThumbnail({ uri, mimeType, size }: FileThumbnailProps) {
  const styles = useStyles();
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  if (!isImageType(mimeType)) {
    return (
      <View style={[styles.square, styles.document, { width: size }]}>
        <Icon name="document-text-outline" color="error" />
      </View>
    );
  }
  return (
    <View style={[styles.square, { width: size }]} aria-hidden>
      {uri === unreadableUri ? (
        <Icon name="alert-circle-outline" size={24} />
      ) : (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.inputBackground,
  },
  document: { backgroundColor: colors.errorContainer },
}));
