import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { fold } from '../../domain/text';
import { Icon, IconTile, type Glyph } from '../Icon';
import { RowFrame } from '../Row';
import { SearchBox } from '../SearchBox';
import { Hint, Text } from '../Text';
import { space } from '../theme';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
  destructive?: boolean;
}

export interface Choices<Value> {
  options: Option<Value>[];
  /** Present when choosing a value rather than an action. */
  current?: { value: Value };
}

const MOST_WITHOUT_SEARCH = 24;

export function OptionList<Value>(
  props: Choices<Value> & { onChoose(option: Option<Value>): void },
) {
  const { options, current } = props;
  const [search, setSearch] = useState('');
  const matches = options.filter(option => fold(option.label).includes(fold(search.trim())));

  const renderOption = (option: Option<Value>) => {
    const { label, detail, icon, destructive } = option;
    const isCurrent = current !== undefined && current.value === option.value;
    return (
      <RowFrame
        {...(current && { role: 'radio', 'aria-checked': isCurrent })}
        aria-label={label}
        onPress={() => props.onChoose(option)}
        leading={icon && <IconTile glyph={icon} tone={destructive ? 'danger' : 'good'} />}
        trailing={isCurrent && <Icon glyph={Check} color="accent" />}
      >
        <Text color={destructive ? 'danger' : 'text'}>{label}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </RowFrame>
    );
  };

  return (
    <>
      {options.length > MOST_WITHOUT_SEARCH && (
        <View style={styles.padded}>
          <SearchBox label="Find" value={search} onChange={setSearch} />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={MOST_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Hint style={styles.padded}>Nothing matches.</Hint>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { paddingBottom: space.md },
});
