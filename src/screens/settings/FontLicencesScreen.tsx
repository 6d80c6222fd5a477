import fontLicences from '../../../assets/fontLicences.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/Section';

export function FontLicencesScreen() {
  return (
    <ScreenFrame>
      <BackHeader title="Font licences" />
      <ScrollContent>
        {fontLicences.map(({ name, copyrights, paragraphs }) => (
          <Section key={name} title={name}>
            <Card>
              {copyrights.map(copyright => (
                <AppText key={copyright}>{copyright}</AppText>
              ))}
              {paragraphs.map(paragraph => (
                <AppText key={paragraph} variant="secondary">
                  {paragraph}
                </AppText>
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </ScreenFrame>
  );
}
