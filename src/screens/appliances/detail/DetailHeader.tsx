import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ApplianceAvatar } from '../../../components/ApplianceAvatar';
import { AppText } from '../../../components/AppText';
import { ToolbarButton } from '../../../components/buttons/ToolbarButton';
import { BackHeader } from '../../../components/layout/BackHeader';
import { joinDetails } from '../../../domain/textFormat';
import type { ApplianceWithPhoto } from '../../../services/applianceService';
import { layoutStyles } from '../../../styles/layoutStyles';
import { GAP, MAX_BAR_FONT_SCALE } from '../../../styles/metrics';

export function DetailHeader({ appliance }: { appliance: ApplianceWithPhoto }) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const { id: applianceId, name, brand, room } = appliance;
  const subtitle = joinDetails([brand, room]);
  // In landscape the title moves into the bar, which leaves the height to the tabs.
  const isLandscape = width > height;

  return (
    <>
      <BackHeader title={isLandscape ? joinDetails([name, subtitle]) : undefined}>
        <ToolbarButton
          label="Share summary"
          icon="share-outline"
          onPress={() => navigation.navigate('ShareSummary', { applianceId })}
        />
        <ToolbarButton
          label="More actions"
          icon="ellipsis-horizontal"
          onPress={() => navigation.navigate('ApplianceMenu', { applianceId, applianceName: name })}
        />
      </BackHeader>
      {!isLandscape && (
        <View style={[layoutStyles.contentColumn, styles.titleRow]}>
          <ApplianceAvatar appliance={appliance} size={56} />
          <View style={layoutStyles.fill}>
            <AppText
              variant="largeTitle"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {name}
            </AppText>
            {subtitle !== '' && (
              <AppText
                variant="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingBottom: GAP },
});
