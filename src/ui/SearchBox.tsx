import Search from 'lucide-react-native/icons/search';
import { Icon } from './Icon';
import { TextBox } from './TextBox';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ onChange, ...props }: Props) {
  return (
    <TextBox
      {...props}
      onChangeText={onChange}
      placeholder={props.label}
      leftIcon={<Icon glyph={Search} />}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
    />
  );
}
