import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { suggestProducts } from '../../../db/suggestions';
import {
  BLANK_PRODUCT,
  MAX_PRODUCTS,
  type Product,
  type ProductForm,
} from '../../../domain/records/product';
import { useLiveQuery } from '../../../stores/useLiveQuery';
import { TextButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { TextField } from '../../../ui/form/TextField';
import { Columns, Stack } from '../../../ui/layout';
import { Suggestions } from './Suggestions';

interface Form {
  products: ProductForm[];
}

function ProductFields({ index, onRemove }: { index: number; onRemove?: () => void }) {
  const { control, setValue } = useFormContext<Form>();
  const at = <Key extends keyof ProductForm>(key: Key) => `products.${index}.${key}` as const;
  const typed = useWatch({ control, name: at('product') });
  const [isSuggesting, setSuggesting] = useState(typed === '');
  const earlier = useLiveQuery(
    async db => (isSuggesting ? suggestProducts(db, typed) : []),
    [isSuggesting, typed],
  );

  const pick = (product: Product) => {
    for (const key of ['product', 'brand', 'registrationNo', 'unit'] as const) {
      setValue(at(key), product[key] ?? '', { shouldDirty: true, shouldValidate: true });
    }
    setSuggesting(false);
  };

  return (
    <Card>
      <TextField
        control={control}
        name={at('product')}
        label={index === 0 ? 'Product' : `Product ${index + 1}`}
        autoCapitalize="words"
        onFocus={() => setSuggesting(true)}
      >
        <Suggestions items={earlier} textOf={({ product }) => product ?? ''} onPick={pick} />
      </TextField>
      <TextField control={control} name={at('brand')} label="Brand" autoCapitalize="words" />
      <TextField
        control={control}
        name={at('registrationNo')}
        label="EPA registration number"
        verbatim
      />
      <Columns minWidth={110}>
        <TextField control={control} name={at('quantity')} label="Quantity" inputMode="decimal" />
        <TextField
          control={control}
          name={at('unit')}
          label="Unit"
          placeholder="oz, gal…"
          verbatim
        />
      </Columns>
      {onRemove && (
        <TextButton label={`Remove product ${index + 1}`} icon={Trash} onPress={onRemove} />
      )}
    </Card>
  );
}

export function ProductsField() {
  const { fields, append, remove } = useFieldArray<Form>({ name: 'products' });
  return (
    <Stack>
      {fields.map(({ id }, index) => (
        <ProductFields
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_PRODUCTS && (
        <TextButton label="Add another product" icon={Plus} onPress={() => append(BLANK_PRODUCT)} />
      )}
    </Stack>
  );
}
