import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/Icon';
import { layoutStyles } from '../../../styles/layoutStyles';
import {
  CARD_PADDING,
  CONTROL_RADIUS,
  INPUT_HEIGHT,
  MAX_BAR_FONT_SCALE,
} from '../../../styles/metrics';

/** Looks like the search field and opens the search screen, whose field has the focus. */
export function SearchButton() {
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label="Search"
      onPress={() => navigation.navigate('Search')}
      style={styles.button}
    >
      <Icon name="search-outline" />
      <AppText
        variant="input"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={layoutStyles.fill}
      >
        Search model, serial, part…
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.inputBackground,
  },
}));
