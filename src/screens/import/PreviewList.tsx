import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardGroupRow } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { CsvColumn } from '../../domain/import/csvColumns';
import type { ImportProblem } from '../../domain/import/rowReader';
import type { ComparedRow } from '../../domain/import/storedComparison';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP, SCREEN_PADDING } from '../../styles/metrics';
import { ColumnFieldSheet } from './ColumnFieldSheet';
import { ColumnRow } from './ColumnRow';
import { PreviewApplianceRow } from './PreviewApplianceRow';
import { ProblemRow } from './ProblemRow';
import { TabNotices, type PreviewTab } from './TabNotices';
import type { ImportDraft } from './useImportDraft';
import type { RowSelection } from './useRowSelection';

type PreviewItem = ComparedRow | CsvColumn | ImportProblem;

const TAB_OPTIONS = [
  { value: 'appliances', label: 'Appliances' },
  { value: 'columns', label: 'Columns' },
  { value: 'problems', label: 'Problems' },
] as const;

interface PreviewListProps extends PropsWithChildren {
  draft: ImportDraft;
  selection: RowSelection;
}

/** The appliances, columns and problems of the file. Its children scroll above the tabs. */
export function PreviewList({ draft, selection, children }: PreviewListProps) {
  const [tab, setTab] = useState<PreviewTab>(draft.hasNameColumn ? 'appliances' : 'columns');
  const [editedColumn, setEditedColumn] = useState<CsvColumn | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const items: PreviewItem[] = {
    appliances: selection.rows,
    columns: draft.columns,
    problems: draft.problems,
  }[tab];

  function editColumn(column: CsvColumn) {
    setEditedColumn(column);
    setIsSheetVisible(true);
  }

  function renderContent(item: PreviewItem) {
    if ('appliance' in item) {
      return <PreviewApplianceRow row={item} selection={selection} />;
    }
    return 'cause' in item ? (
      <ProblemRow problem={item} />
    ) : (
      <ColumnRow
        column={item}
        field={draft.mapping[item.index] ?? null}
        onPress={() => editColumn(item)}
      />
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<PreviewItem>) {
    return (
      <View style={layoutStyles.contentColumn}>
        <CardGroupRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderContent(item)}
        </CardGroupRow>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        getItemType={() => tab}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[layoutStyles.contentColumn, styles.header]}>
            {children}
            <SegmentedControl<PreviewTab>
              label="Preview"
              optionRole="tab"
              options={TAB_OPTIONS}
              value={tab}
              onChange={setTab}
            />
            <TabNotices tab={tab} draft={draft} selection={selection} onSelectTab={setTab} />
          </View>
        }
      />
      {editedColumn && (
        <ColumnFieldSheet
          isVisible={isSheetVisible}
          column={editedColumn}
          selectedField={draft.mapping[editedColumn.index] ?? null}
          onSelect={field => {
            draft.assignField(editedColumn.index, field);
            setIsSheetVisible(false);
          }}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_PADDING },
  header: { gap: GAP, paddingTop: 4, paddingBottom: GAP },
});
