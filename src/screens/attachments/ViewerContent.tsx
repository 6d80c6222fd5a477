import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StateMessage } from '../../components/StateMessage';
import { isImageType } from '../../domain/fileTypes';
import type { Attachment } from '../../domain/records/attachment';
import { useAdapters, useServices } from '../../hooks/appContext';
import { GAP, MAX_BAR_FONT_SCALE, PILL_RADIUS } from '../../styles/metrics';
import { ZoomableImage } from './ZoomableImage';

interface PagedDocumentProps {
  uri: string;
  onError(error: unknown): void;
}

function PagedDocument({ uri, onError }: PagedDocumentProps) {
  const styles = useStyles();
  const { PdfView } = useAdapters().views;
  const [pageLabel, setPageLabel] = useState('Opening…');

  return (
    <>
      <PdfView
        uri={uri}
        onPageChange={(pageNumber, pageCount) => setPageLabel(`Page ${pageNumber} of ${pageCount}`)}
        onError={onError}
      />
      <View style={styles.pagePill}>
        <AppText variant="badge" color="background" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {pageLabel}
        </AppText>
      </View>
    </>
  );
}

interface ViewerContentProps {
  attachment: Attachment;
  isFileMissing: boolean;
}

export function ViewerContent({ attachment, isFileMissing }: ViewerContentProps) {
  const styles = useStyles();
  const { logger } = useAdapters();
  const uri = useServices().attachmentService.getStoredFileUri(attachment.relPath);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function handleError(error: unknown) {
    logger.logError(`Displaying the attachment file ${attachment.relPath} failed`, error);
    setIsUnreadable(true);
  }

  if (isFileMissing) {
    return (
      <StateMessage
        icon="help-circle-outline"
        tone="warning"
        title="This file is missing"
        message="It’s no longer on this phone. Delete this entry and add the file again, or restore a backup that has it."
      />
    );
  }
  if (isUnreadable) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="warning"
        title="This file can’t be shown"
        message="It may be damaged or locked with a password. Share it to try opening it in another app."
      />
    );
  }
  return (
    <View style={styles.canvas}>
      {isImageType(attachment.mimeType) ? (
        <ZoomableImage uri={uri} label={attachment.displayName} onError={handleError} />
      ) : (
        <PagedDocument uri={uri} onError={handleError} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.inputBackground },
  pagePill: {
    position: 'absolute',
    bottom: GAP,
    alignSelf: 'center',
    paddingHorizontal: GAP,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
