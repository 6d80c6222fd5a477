import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../nativeViews';

export function PdfView({ uri, onPageChange, onError }: PdfViewProps) {
  // Android loads the document again, at its current page, when the view is reattached.
  const currentPageNumber = useRef(1);

  return (
    <Pdf
      source={{ uri }}
      style={styles.pdf}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange(currentPageNumber.current, pageCount)}
      onPageChanged={(pageNumber, pageCount) => {
        currentPageNumber.current = pageNumber;
        onPageChange(pageNumber, pageCount);
      }}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent' },
});
