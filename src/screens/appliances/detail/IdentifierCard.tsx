import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ToolbarButton } from '../../../components/buttons/ToolbarButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/Icon';
import type { Appliance } from '../../../domain/records/appliance';
import { useCopyText } from '../../../hooks/useCopyText';
import { layoutStyles } from '../../../styles/layoutStyles';
import { CARD_RADIUS, GAP, PILL_RADIUS } from '../../../styles/metrics';

function IdentifierRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  const copyText = useCopyText();

  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText variant="badge" color="identifierLabel">
          {label}
        </AppText>
        <AppText variant="largeIdentifier" color="identifierValue" selectable>
          {value}
        </AppText>
      </View>
      <ToolbarButton
        label={`Copy ${label.toLowerCase()}`}
        icon="copy-outline"
        size={20}
        color="identifierValue"
        onPress={() => copyText(value, label)}
        style={styles.copyButton}
      />
    </View>
  );
}

function AddIdentifiersButton({ applianceId }: { applianceId: string }) {
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label="Add model and serial"
      onPress={() => navigation.navigate('ApplianceEditor', { applianceId })}
      style={styles.row}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="cardTitle" color="identifierValue">
          Add model and serial
        </AppText>
        <AppText variant="secondary" color="identifierLabel">
          They’re on a label inside the door or on the back.
        </AppText>
      </View>
      <Icon name="add-circle-outline" size={26} color="identifierValue" />
    </Touchable>
  );
}

export function IdentifierCard({ appliance: { id, model, serial } }: { appliance: Appliance }) {
  const styles = useStyles();

  return (
    <View style={styles.plate}>
      <View style={styles.engraving}>
        {model !== null && <IdentifierRow label="Model" value={model} />}
        {serial !== null && <IdentifierRow label="Serial" value={serial} />}
        {model === null && serial === null && <AddIdentifiersButton applianceId={id} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: { padding: 5, borderRadius: CARD_RADIUS + 2, backgroundColor: colors.identifierCard },
  engraving: {
    gap: GAP,
    paddingLeft: 16,
    paddingRight: GAP,
    paddingVertical: GAP,
    borderRadius: CARD_RADIUS - 2,
    borderWidth: 1,
    borderColor: colors.identifierOverlay,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: 44 },
  copyButton: { borderRadius: PILL_RADIUS, backgroundColor: colors.identifierOverlay },
}));
