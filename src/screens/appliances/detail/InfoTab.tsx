import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useDetailAppliance } from '../../../hooks/useDetailAppliance';
import type { DetailTabProps } from '../../../navigation/routes';
import { ReceiptPrompt } from '../../attachments/ReceiptPrompt';
import { ReminderInfoCards } from '../../reminders/ReminderInfoCards';
import { IdentifierCard } from './IdentifierCard';
import { PurchaseCard } from './PurchaseCard';
import { WarrantyCard } from './WarrantyCard';

export function InfoTab({ route }: DetailTabProps<'Info'>) {
  const appliance = useDetailAppliance();
  const scrollViewRef = useRef<ScrollView>(null);
  // The retailer is the only searchable field that is not at the top of the screen.
  const isRetailerMatched = route.params?.matchedField === 'retailer';

  function scrollToCard({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <IdentifierCard appliance={appliance} />
      <WarrantyCard appliance={appliance} />
      <ReminderInfoCards appliance={appliance} />
      <PurchaseCard
        appliance={appliance}
        isRetailerMatched={isRetailerMatched}
        onLayout={isRetailerMatched ? scrollToCard : undefined}
      />
      <ReceiptPrompt />
      {appliance.notes !== null && (
        <Card>
          <AppText variant="cardTitle" role="heading">
            Notes
          </AppText>
          <AppText selectable>{appliance.notes}</AppText>
        </Card>
      )}
    </ScrollContent>
  );
}
