import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useServices } from '../../hooks/appContext';
import { layoutStyles } from '../../styles/layoutStyles';
import { CARD_PADDING, CARD_RADIUS } from '../../styles/metrics';
import { LIGHT_COLORS } from '../../theme';

/** The printed page is white in both themes. */
function PageThumbnail() {
  const { surface, border, primary, primaryContainer, text, identifierLabel } = LIGHT_COLORS;

  return (
    <Svg width={60} height={78} viewBox="0 0 60 78" strokeLinecap="round" aria-hidden>
      <Rect x={0.5} y={0.5} width={59} height={77} rx={5} fill={surface} stroke={border} />
      <Path d="M9 11h20" stroke={text} strokeWidth={3} />
      <Rect x={7} y={18} width={46} height={15} rx={3} fill={primary} />
      <Path d="M12 25.5h13M32 25.5h13" stroke={identifierLabel} strokeWidth={2} />
      <Rect x={7} y={39} width={46} height={6} rx={2} fill={primaryContainer} />
      <Path d="M9 52h24m10 0h8M9 59h18m16 0h8M9 66h27m7 0h8" stroke={border} strokeWidth={2.5} />
    </Svg>
  );
}

/** Describes the PDF that a sheet is about to create. */
export function DocumentCard({ title, description }: { title: string; description: string }) {
  const styles = useStyles();
  const { pageFormat } = useServices().exportService.getPrintSettings();

  return (
    <View accessible style={styles.card}>
      <PageThumbnail />
      <View style={layoutStyles.fill}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary">{description}</AppText>
        <AppText variant="label" color="primary" style={styles.format}>
          PDF · {pageFormat.name}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_PADDING,
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.inputBackground,
  },
  format: { marginTop: 4 },
}));
