import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/buttons/Touchable';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { ModalSheet } from '../../../components/sheets/ModalSheet';
import {
  APPLIANCE_CATEGORIES,
  APPLIANCE_CATEGORY_LABELS,
  type ApplianceCategory,
} from '../../../domain/categories';
import { CARD_RADIUS } from '../../../styles/metrics';

const MIN_TILE_WIDTH = 88;

interface CategorySheetProps {
  isVisible: boolean;
  selectedCategory: ApplianceCategory;
  onSelect(category: ApplianceCategory): void;
  onClose(): void;
}

export function CategorySheet({ selectedCategory, onSelect, ...sheetProps }: CategorySheetProps) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <ModalSheet
      {...sheetProps}
      title="What type of appliance?"
      subtitle="The type sets its icon and suggested care."
    >
      <View role="radiogroup" style={styles.grid}>
        {APPLIANCE_CATEGORIES.map(category => {
          const isSelected = category === selectedCategory;
          const color = isSelected ? 'onPrimary' : 'primary';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(category)}
              style={[styles.tile, isSelected && styles.selectedTile, { flexBasis }]}
            >
              <CategoryIcon category={category} size={34} color={color} />
              <AppText variant="badge" color={color} style={styles.label}>
                {APPLIANCE_CATEGORY_LABELS[category]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ModalSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  selectedTile: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
