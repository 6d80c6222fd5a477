import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/forms/FieldRow';
import { TextField } from '../../../components/forms/TextField';
import { layoutStyles } from '../../../styles/layoutStyles';
import { GAP } from '../../../styles/metrics';
import type { ApplianceFormState } from './applianceFormSchema';
import { CategoryField } from './CategoryField';

interface IdentityFieldsProps {
  form: ApplianceFormState;
  suggestions: { brands: string[]; rooms: string[] };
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
            placeholder="Fridge, washer, boiler…"
            nextName="brand"
            autoFocus={isNew}
          />
        </View>
      </View>
      <FieldRow>
        <TextField
          form={form}
          name="brand"
          label="Brand"
          kind="properName"
          nextName="room"
          suggestions={suggestions.brands}
        />
        <TextField
          form={form}
          name="room"
          label="Room"
          nextName="model"
          suggestions={suggestions.rooms}
        />
      </FieldRow>
      <TextField form={form} name="model" label="Model" kind="identifier" nextName="serial" />
      <TextField form={form} name="serial" label="Serial" kind="identifier" />
    </Card>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: GAP },
});
