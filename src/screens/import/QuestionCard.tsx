import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup, ChoiceChip } from '../../components/buttons/ChoiceChip';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import type { ImportQuestion } from '../../domain/import/cellReading';
import { useAppStore } from '../../hooks/appContext';
import { layoutStyles } from '../../styles/layoutStyles';

interface QuestionCardProps {
  question: ImportQuestion;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

function OtherCurrencyChip({ question, answer, onAnswer }: QuestionCardProps) {
  const settingsCurrency = useAppStore(state => state.settings.currency);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSelected =
    answer !== undefined && !question.options.some(({ value }) => value === answer);

  return (
    <>
      <ChoiceChip
        label={isSelected ? answer : 'Other…'}
        isSelected={isSelected}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        isVisible={isSheetVisible}
        subtitle={question.prompt}
        selectedCurrency={answer ?? settingsCurrency}
        onSelect={currency => {
          onAnswer(currency);
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function QuestionCard(props: QuestionCardProps) {
  const { question, answer, onAnswer } = props;

  return (
    <Card style={styles.card}>
      <View style={styles.prompt}>
        {answer === undefined ? (
          <Icon name="help-circle" color="warning" />
        ) : (
          <Icon name="checkmark-circle" color="success" />
        )}
        <AppText variant="emphasis" style={layoutStyles.fill}>
          {question.prompt}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={question.prompt}>
        <ChipGroup>
          {question.options.map(({ value, label }) => (
            <ChoiceChip
              key={value}
              label={label}
              isSelected={value === answer}
              onPress={() => onAnswer(value)}
            />
          ))}
          {question.acceptsAnyCurrency && <OtherCurrencyChip {...props} />}
        </ChipGroup>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
  prompt: { flexDirection: 'row', gap: 8 },
});
