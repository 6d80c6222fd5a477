import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ApplianceAvatar } from '../../../components/ApplianceAvatar';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/Card';
import { joinDetails } from '../../../domain/textFormat';
import { getWarrantyStatus } from '../../../domain/warranty';
import { useToday } from '../../../hooks/appContext';
import type { ApplianceSummary } from '../../../services/applianceService';
import { layoutStyles } from '../../../styles/layoutStyles';
import { GAP } from '../../../styles/metrics';
import { WarrantyBadge } from '../WarrantyBadge';

export function ApplianceCard({ appliance }: { appliance: ApplianceSummary }) {
  const navigation = useNavigation();
  const { id, name, brand, model, room } = appliance;
  const warrantyStatus = getWarrantyStatus(appliance.warrantyExpiry, useToday());
  const product = joinDetails([brand, model]);

  return (
    <View style={[layoutStyles.contentColumn, styles.item]}>
      <Touchable
        aria-label={[name, brand, model, room, `Warranty: ${warrantyStatus.label}`]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('ApplianceDetail', { applianceId: id })}
      >
        <Card style={styles.card}>
          <ApplianceAvatar appliance={appliance} size={62} />
          <View style={styles.text}>
            <AppText variant="cardTitle" numberOfLines={2}>
              {name}
            </AppText>
            {product !== '' && (
              <AppText variant="secondary" numberOfLines={1}>
                {product}
              </AppText>
            )}
            <View style={styles.footer}>
              <AppText variant="secondary" numberOfLines={1} style={styles.room}>
                {room}
              </AppText>
              <WarrantyBadge status={warrantyStatus} />
            </View>
          </View>
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: GAP },
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAP, paddingVertical: 11 },
  text: { flex: 1, gap: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    marginTop: 2,
  },
  room: { flexGrow: 1, flexShrink: 1 },
});
