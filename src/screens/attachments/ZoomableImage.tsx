import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAdapters } from '../../hooks/appContext';

const MAX_ZOOM = 6;
/** At most 64 MB when decoded. Android throws when it draws a bitmap above 100 MB. */
const MAX_FULL_RESOLUTION_PIXELS_PER_SIDE = 4096;

/**
 * With `scale`, Android halves a photo until it fits 2,048 pixels, which blurs small print when
 * zoomed. `none` keeps every pixel, so it is used only for an image of a known, safe size.
 */
function useResizeMethod(uri: string): 'none' | 'scale' {
  const { logger } = useAdapters();
  const [pixelsPerSide, setPixelsPerSide] = useState(Infinity);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setPixelsPerSide(Math.max(width, height)),
      error => logger.logError(`Measuring the image ${uri} failed`, error),
    );
  }, [uri, logger]);

  return pixelsPerSide <= MAX_FULL_RESOLUTION_PIXELS_PER_SIDE ? 'none' : 'scale';
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError(error: unknown): void;
}

export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const resizeMethod = useResizeMethod(uri);

  return (
    <ReactNativeZoomableView
      minZoom={1}
      maxZoom={MAX_ZOOM}
      zoomStep={1.5}
      visualTouchFeedbackEnabled={false}
    >
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        resizeMethod={resizeMethod}
        onError={event => onError(event.nativeEvent.error)}
        style={styles.image}
      />
    </ReactNativeZoomableView>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
