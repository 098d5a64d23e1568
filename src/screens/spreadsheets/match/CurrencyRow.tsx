import { currencyOptions } from '../../../domain/currency';
import { RowGroup } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';

interface Props {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyRow({ value, onChange }: Props) {
  const sheets = useSheets();
  const choose = async () => {
    const chosen = await sheets.choose({
      title: 'Currency',
      options: currencyOptions(value),
      current: { value },
    });
    if (chosen) onChange(chosen.value);
  };
  return (
    <RowGroup>
      <Row
        label="Costs are in"
        value={value}
        detail="Unless the file names another currency."
        onPress={() => void choose()}
      />
    </RowGroup>
  );
}
