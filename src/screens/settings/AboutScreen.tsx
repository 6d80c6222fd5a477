import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CardGroup } from '../../components/Card';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ADVICE_DISCLAIMER, INDEPENDENCE_DISCLAIMER } from '../../constants/messages';
import { useAdapters } from '../../hooks/appContext';
import type { RootScreenProps } from '../../navigation/routes';
import { AppLogo } from './AppLogo';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { device } = useAdapters();

  return (
    <ScreenFrame>
      <BackHeader title="About" />
      <ScrollContent>
        <View style={styles.identity}>
          <AppLogo />
          <AppText variant="largeTitle">Nameplate</AppText>
          <AppText variant="secondary">Version {device.getAppVersion()}</AppText>
        </View>
        <Section title="Privacy">
          <Card>
            <AppText>
              Your records and files stay on this phone. There is no account, and there are no ads,
              analytics or tracking.
            </AppText>
            <AppText>
              Nothing leaves the phone except what you share or save yourself. The app store handles
              the purchase, and never sees your records.
            </AppText>
          </Card>
        </Section>
        <Section title="Good to know">
          <Card>
            <AppText>{INDEPENDENCE_DISCLAIMER}</AppText>
            <AppText>{ADVICE_DISCLAIMER}</AppText>
          </Card>
        </Section>
        <CardGroup>
          <ListRow
            title="Font licences"
            icon="text-outline"
            onPress={() => navigation.navigate('FontLicences')}
          />
        </CardGroup>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingVertical: 8 },
});
