import { useMemo, type ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  isPhysicalFormAmbiguous,
  type CustomProductFormValues,
} from '../../services/catalog/customProducts';
import type { Ingredient } from '../../services/catalog/ingredients';
import {
  CATEGORY_LABELS,
  formatSubcategory,
  FORMULATION_LABELS,
  SUBCATEGORIES_BY_CATEGORY,
} from '../../services/catalog/productLabels';
import { CATEGORIES, FORMULATIONS, type Category } from '../../services/catalog/productSchema';
import { ControlledTextField } from '../forms/ControlledTextField';
import { SearchSelect } from '../forms/SearchSelect';
import { ListCard } from '../ui/Card';
import type { DialogOption } from '../ui/DialogProvider';
import { SwitchRow } from '../ui/ListRow';
import { SelectField } from '../ui/SelectField';

type Options = DialogOption<string | null>[];
type SelectName = 'category' | 'subcategory' | 'formulation' | 'physicalForm' | 'signalWord';

const CATEGORY_OPTIONS: Options = CATEGORIES.map((value) => ({
  value,
  title: CATEGORY_LABELS[value],
}));
const FORMULATION_OPTIONS: Options = FORMULATIONS.map((value) => ({
  value,
  title: `${value} · ${FORMULATION_LABELS[value]}`,
}));
const PHYSICAL_FORM_OPTIONS: Options = [
  { value: 'liquid', title: 'Liquid' },
  { value: 'dry', title: 'Dry' },
];
const SIGNAL_WORD_OPTIONS: Options = [
  { value: null, title: 'None' },
  { value: 'caution', title: 'Caution' },
  { value: 'warning', title: 'Warning' },
  { value: 'danger', title: 'Danger' },
];

function listSubcategoryOptions(category: Category): Options {
  const options = SUBCATEGORIES_BY_CATEGORY[category].map((value) => ({
    value,
    title: formatSubcategory(value),
  }));
  return [{ value: null, title: 'General' }, ...options];
}

interface CustomProductFieldsProps {
  form: UseFormReturn<CustomProductFormValues>;
  ingredients: readonly Ingredient[];
}

export function CustomProductFields({
  form: { control, setValue },
  ingredients,
}: CustomProductFieldsProps): ReactNode {
  const [category, formulation] = useWatch({ control, name: ['category', 'formulation'] });
  const ingredientNames = useMemo(() => ingredients.map(({ name }) => name), [ingredients]);

  function renderSelect(
    name: SelectName,
    label: string,
    options: Options,
    hint?: string,
  ): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <SelectField
            label={label}
            hint={hint}
            options={options}
            value={field.value}
            error={fieldState.error?.message}
            onChange={(value) => {
              if (name === 'category' && value !== field.value) setValue('subcategory', null);
              field.onChange(value);
            }}
          />
        )}
      />
    );
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Product name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {renderSelect('category', 'Category', CATEGORY_OPTIONS)}
      {category && renderSelect('subcategory', 'Type', listSubcategoryOptions(category))}
      {renderSelect(
        'formulation',
        'Formulation',
        FORMULATION_OPTIONS,
        'Sets its place in the mixing order.',
      )}
      {isPhysicalFormAmbiguous(formulation) &&
        renderSelect('physicalForm', 'Liquid or dry', PHYSICAL_FORM_OPTIONS)}
      <Controller
        control={control}
        name="activeIngredients"
        render={({ field: { value, onChange }, fieldState }) => (
          <SearchSelect
            label="Active ingredients"
            placeholder="Search ingredients"
            hint="Most precautions are matched through these."
            error={fieldState.error?.message}
            names={ingredientNames}
            selectedNames={value}
            onToggle={(name) =>
              onChange(
                value.includes(name) ? value.filter((other) => other !== name) : [...value, name],
              )
            }
          />
        )}
      />
      <ControlledTextField
        control={control}
        name="manufacturer"
        label="Manufacturer"
        autoCapitalize="words"
      />
      <ControlledTextField
        control={control}
        name="registrationNumber"
        label="Registration number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {renderSelect('signalWord', 'Signal word', SIGNAL_WORD_OPTIONS)}
      <Controller
        control={control}
        name="isRestrictedUse"
        render={({ field: { value, onChange } }) => (
          <ListCard>
            <SwitchRow title="Restricted use" isChecked={value} onPress={() => onChange(!value)} />
          </ListCard>
        )}
      />
    </>
  );
}
