import { useNavigation } from '@react-navigation/native';
import { CardGroup } from '../../components/Card';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreenHeader } from '../../components/layout/TabScreenHeader';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { DeleteAllDataRow } from '../backup/DeleteAllDataRow';
import { DataSection } from './DataSection';
import { PreferencesCard } from './PreferencesCard';
import { UnlockStatusCard } from './UnlockStatusCard';

export function SettingsScreen() {
  const navigation = useNavigation();

  return (
    <ScreenFrame isAboveTabBar>
      <TabScreenHeader title="Settings" />
      <ScrollContent>
        <UnlockStatusCard />
        <DataSection />
        <Section title="Preferences">
          <PreferencesCard />
        </Section>
        <CardGroup>
          <ListRow
            title="About"
            icon="information-circle-outline"
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllDataRow />
        </CardGroup>
      </ScrollContent>
    </ScreenFrame>
  );
}
