import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import { iconSize, radius, space, TOUCH_TARGET, type, usePalette } from '@/lib/theme';

type Props = { query: string; onChange: (query: string) => void; onSubmit: () => void };

export default function SearchField({ query, onChange, onSubmit }: Props): ReactElement {
  const { text, tints } = usePalette();
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View style={[styles.field, { backgroundColor: tints.neutral.fill }]}>
      <Search size={iconSize.row} color={tints.neutral.text} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search this manual"
        placeholder="Limit, speed or procedure"
        placeholderTextColor={tints.neutral.text}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={!query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: text }]}
      />
      {query ? <IconButton icon={X} label="Clear search" onPress={clear} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: space.md,
    paddingLeft: space.md,
    borderRadius: radius.row,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: type.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
