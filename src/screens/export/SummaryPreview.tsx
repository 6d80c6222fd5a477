import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

/** Shows `text` unchanged, with the first line of each paragraph styled as its heading. */
export function SummaryPreview({ text }: { text: string }) {
  return (
    <Card>
      {text.split('\n\n').map((paragraph, index) => {
        const [heading, ...lines] = paragraph.split('\n');
        return (
          <AppText key={index} selectable>
            <AppText variant="cardTitle" color="primary">
              {heading}
            </AppText>
            {lines.map(line => `\n${line}`)}
          </AppText>
        );
      })}
    </Card>
  );
}
