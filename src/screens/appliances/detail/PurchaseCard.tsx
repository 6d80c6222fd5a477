import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View, type ViewProps } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { listPurchaseDetails } from '../../../domain/export/applianceRecord';
import type { Appliance } from '../../../domain/records/appliance';
import { CARD_PADDING, GAP } from '../../../styles/metrics';

interface PurchaseCardProps extends Pick<ViewProps, 'onLayout'> {
  appliance: Appliance;
  isRetailerMatched: boolean;
}

export function PurchaseCard({ appliance, isRetailerMatched, onLayout }: PurchaseCardProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const rows = listPurchaseDetails(appliance).filter(row => row.value !== null);
  const matchedLabel = isRetailerMatched ? 'Retailer' : null;

  if (rows.length === 0) {
    return (
      <CardGroup>
        <ListRow
          icon="pricetag-outline"
          title={appliance.warrantyExpiry ? 'Add purchase details' : 'Add purchase and warranty'}
          titleVariant="emphasis"
          subtitle="What you need for a claim or a sale"
          onPress={() => navigation.navigate('ApplianceEditor', { applianceId: appliance.id })}
        />
      </CardGroup>
    );
  }
  return (
    <View onLayout={onLayout}>
      <CardGroup>
        {rows.map(({ label, value }) => (
          <View
            key={label}
            accessible
            style={[styles.row, label === matchedLabel && styles.matchedRow]}
          >
            <AppText color="textSecondary">{label}</AppText>
            <AppText variant="emphasis" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </CardGroup>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
  },
  matchedRow: { backgroundColor: colors.warningContainer },
  value: { flexShrink: 1 },
}));
