import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { StatusPill } from '../../components/StatusPill';
import type { TimelineEntry } from '../../domain/timeline';
import { layoutStyles } from '../../styles/layoutStyles';
import { CARD_PADDING, GAP, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { EventDetails } from './EventDetails';

const EVENT_TYPE_DISPLAY = {
  maintenance: { icon: 'sparkles-outline', tone: 'primary' },
  repair: { icon: 'construct-outline', tone: 'warning' },
} as const;

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
  isMatched: boolean;
}

export function TimelineRow({ entry, isLast, isMatched }: TimelineRowProps) {
  const { event, attachments } = entry;
  const { icon, tone } = EVENT_TYPE_DISPLAY[event.type];
  const styles = useStyles();
  const navigation = useNavigation();

  function openEditor() {
    navigation.navigate('EventEditor', { applianceId: event.applianceId, eventId: event.id });
  }

  return (
    <View style={[layoutStyles.contentColumn, styles.row]}>
      <View style={styles.rail}>
        <IconDisc name={icon} tone={tone} size={32} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Card style={[styles.card, isMatched && styles.matchedCard]}>
        <Touchable accessibilityHint="Edits this event" onPress={openEditor} style={styles.details}>
          <EventDetails entry={entry} isMatched={isMatched} />
        </Touchable>
        {attachments.length > 0 && (
          <View style={styles.attachments}>
            {attachments.map(({ id, displayName }) => (
              <Touchable
                key={id}
                aria-label={`Open ${displayName}`}
                onPress={() => navigation.navigate('AttachmentViewer', { attachmentId: id })}
                style={styles.attachment}
              >
                <StatusPill label={displayName} icon="attach" tone="neutral" />
              </Touchable>
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: GAP },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  card: { flex: 1, gap: 0, padding: 0, marginBottom: GAP },
  matchedCard: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
  details: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: GAP },
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: -GAP,
    paddingHorizontal: CARD_PADDING,
  },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 8,
  },
}));
