import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../translations/getText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A shorter list of participants needs no search field. */
export const MIN_SEARCHABLE_COUNT = 9;

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <TextField
        label={label}
        placeholder={getText('common.search')}
        value={query}
        onChangeText={onChangeQuery}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        contentStyle={styles.inputContent}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label={getText('common.clearSearch')}
            onPress={() => onChangeQuery('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  inputContent: { paddingHorizontal: 44 },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
