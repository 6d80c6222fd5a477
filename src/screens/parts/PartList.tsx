import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CardGroupRow } from '../../components/Card';
import { SectionTitle } from '../../components/Section';
import type { Part } from '../../domain/records/part';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP } from '../../styles/metrics';
import { getMatchScrollProps } from '../search/matchScrollProps';
import { PART_KIND_DISPLAY, PART_KINDS } from './partKinds';
import { PartRow } from './PartRow';

interface PartListProps {
  parts: Part[];
  matchedId: string | undefined;
}

export function PartList({ parts, matchedId }: PartListProps) {
  const rows = PART_KINDS.flatMap(kind =>
    parts
      .filter(part => part.kind === kind)
      .map((part, index, group) => ({
        part,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.part.id}
      {...getMatchScrollProps(rows.findIndex(row => row.part.id === matchedId))}
      renderItem={({ item: { part, isFirst, isLast } }) => (
        <View style={[layoutStyles.contentColumn, isLast && styles.lastRow]}>
          {isFirst && <SectionTitle title={PART_KIND_DISPLAY[part.kind].sectionTitle} />}
          <CardGroupRow isFirst={isFirst} isLast={isLast}>
            <PartRow part={part} isMatched={part.id === matchedId} />
          </CardGroupRow>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: GAP },
});
