import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ApplianceAvatar } from '../../../components/ApplianceAvatar';
import { Touchable } from '../../../components/buttons/Touchable';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import {
  APPLIANCE_CATEGORY_LABELS,
  resolveCategory,
  type ApplianceCategory,
} from '../../../domain/categories';
import { INPUT_HEIGHT } from '../../../styles/metrics';
import type { ApplianceFormState } from './applianceFormSchema';
import { CategorySheet } from './CategorySheet';

/** Shows the icon that the name suggests, until the user chooses one. */
export function CategoryField({ form }: { form: ApplianceFormState }) {
  const [name, category] = useWatch({ control: form.control, name: ['name', 'category'] });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const shownCategory = resolveCategory({ name, category });

  function selectCategory(selectedCategory: ApplianceCategory) {
    form.setValue('category', selectedCategory, { shouldDirty: true });
    setIsSheetVisible(false);
  }

  return (
    <FieldFrame label="Type">
      <Touchable
        aria-label={`Type, ${APPLIANCE_CATEGORY_LABELS[shownCategory]}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <ApplianceAvatar appliance={{ name, category }} size={INPUT_HEIGHT} />
      </Touchable>
      <CategorySheet
        isVisible={isSheetVisible}
        selectedCategory={shownCategory}
        onSelect={selectCategory}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldFrame>
  );
}
