import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactHeight } from '../../hooks/windowSpace';
import { layoutStyles } from '../../styles/layoutStyles';
import { CONTROL_RADIUS, GAP } from '../../styles/metrics';

const TILE_CATEGORIES = [
  'oven',
  'washer',
  'refrigerator',
  'waterHeater',
  'airConditioner',
] as const;
const BENEFITS = [
  'Unlimited appliances',
  'Pay once. No subscription',
  'No account, ads or tracking',
];

export function UnlockBenefits({ isUnlocked }: { isUnlocked: boolean }) {
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const title = isUnlocked ? 'Nameplate is unlocked' : 'Room for the whole home';
  useAnnouncement(isUnlocked ? title : undefined);

  return (
    <>
      <View style={[styles.tiles, isCompactHeight && layoutStyles.hidden]}>
        {TILE_CATEGORIES.map(category =>
          category === 'refrigerator' ? (
            <View key={category} style={[styles.tile, styles.featuredTile]}>
              {isUnlocked ? (
                <Icon name="checkmark" size={40} color="onPrimary" />
              ) : (
                <CategoryIcon category={category} size={44} color="onPrimary" />
              )}
            </View>
          ) : (
            <View key={category} style={styles.tile}>
              <CategoryIcon category={category} size={28} />
            </View>
          ),
        )}
      </View>
      <View style={styles.heading}>
        <AppText variant="largeTitle" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {isUnlocked ? 'Thank you. It’s yours to keep.' : 'Your first two appliances are free.'}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" color="success" />
            <AppText style={layoutStyles.fill}>{benefit}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  featuredTile: { width: 72, height: 72, borderRadius: 20, backgroundColor: colors.primary },
  heading: { gap: 4 },
  centered: { textAlign: 'center' },
  benefits: { gap: 10, paddingHorizontal: GAP, paddingVertical: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: GAP },
}));
