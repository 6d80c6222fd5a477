import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CardGroupRow } from '../../components/Card';
import { SectionTitle } from '../../components/Section';
import type { Attachment } from '../../domain/records/attachment';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP, MAX_CONTENT_WIDTH } from '../../styles/metrics';
import { AttachmentRow } from './AttachmentRow';
import { buildAttachmentRows, type AttachmentListRow } from './attachmentRows';
import { ImageTileRow } from './ImageTileRow';

const MIN_COLUMN_WIDTH = 106;
const MIN_COLUMN_COUNT = 2;

function useColumnCount(): number {
  const contentWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const columnWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / columnWidth));
}

function RowContent({ row, columnCount }: { row: AttachmentListRow; columnCount: number }) {
  switch (row.type) {
    case 'title':
      return <SectionTitle title={row.title} />;
    case 'images':
      return <ImageTileRow images={row.images} columnCount={columnCount} />;
    case 'document':
      return (
        <View style={row.isLast && styles.lastDocument}>
          <CardGroupRow isFirst={row.isFirst} isLast={row.isLast}>
            <AttachmentRow attachment={row.attachment} />
          </CardGroupRow>
        </View>
      );
  }
}

export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const columnCount = useColumnCount();

  return (
    <FlashList
      data={buildAttachmentRows(attachments, columnCount)}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <View style={layoutStyles.contentColumn}>
          <RowContent row={item} columnCount={columnCount} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  lastDocument: { paddingBottom: GAP },
});
