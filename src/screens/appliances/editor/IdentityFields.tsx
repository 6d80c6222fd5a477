import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { layoutStyles } from '../../../styles/layoutStyles';
import { GAP } from '../../../styles/metrics';
import type { ApplianceFormState } from './applianceFormSchema';
import { BrandAndRoomFields } from './BrandAndRoomFields';
import { CategoryField } from './CategoryField';

interface IdentityFieldsProps {
  form: ApplianceFormState;
  suggestions: Record<'brand' | 'room', string[]>;
  isNew: boolean;
}

export function IdentityFields({ form, suggestions, isNew }: IdentityFieldsProps) {
  return (
    <Card>
      <View style={styles.nameRow}>
        <CategoryField form={form} />
        <View style={layoutStyles.fill}>
          <TextField
            form={form}
            name="name"
            label="Name"
            placeholder="Fridge, washer…"
            nextName="brand"
            autoFocus={isNew}
          />
        </View>
      </View>
      <BrandAndRoomFields form={form} suggestions={suggestions} />
      <TextField form={form} name="model" label="Model" kind="identifier" nextName="serial" />
      <TextField form={form} name="serial" label="Serial" kind="identifier" />
    </Card>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: GAP },
});
