import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ToolbarButton } from '../../components/buttons/ToolbarButton';
import { Touchable } from '../../components/buttons/Touchable';
import { IconDisc } from '../../components/IconDisc';
import type { Part } from '../../domain/records/part';
import { useCopyText } from '../../hooks/useCopyText';
import { layoutStyles } from '../../styles/layoutStyles';
import { CARD_PADDING, GAP } from '../../styles/metrics';
import { SearchMatchPill } from '../search/SearchMatchPill';
import { PART_KIND_DISPLAY } from './partKinds';

export function PartRow({ part, isMatched }: { part: Part; isMatched: boolean }) {
  const { id, applianceId, label, partNumber, notes } = part;
  const styles = useStyles();
  const navigation = useNavigation();
  const copyText = useCopyText();

  return (
    <View style={[styles.row, isMatched && styles.matchedRow]}>
      <Touchable
        accessibilityHint="Edits this part"
        onPress={() => navigation.navigate('PartEditor', { applianceId, partId: id })}
        style={styles.content}
      >
        <IconDisc name={PART_KIND_DISPLAY[part.kind].icon} />
        <View style={layoutStyles.fill}>
          {isMatched && <SearchMatchPill />}
          <AppText variant="emphasis">{label}</AppText>
          <AppText variant="identifier" color="primary">
            {partNumber}
          </AppText>
          {notes !== null && (
            <AppText variant="secondary" numberOfLines={3}>
              {notes}
            </AppText>
          )}
        </View>
      </Touchable>
      <ToolbarButton
        label={`Copy part number ${partNumber}`}
        icon="copy-outline"
        size={20}
        color="textSecondary"
        onPress={() => copyText(partNumber, 'Part number')}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  matchedRow: { backgroundColor: colors.warningContainer },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: CARD_PADDING,
    paddingVertical: GAP,
  },
}));
