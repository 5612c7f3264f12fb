import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../config/limits';
import { SPACING } from '../../config/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...props }: SearchFieldProps): ReactNode {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      }
      trailing={
        <>
          {props.value !== '' && (
            <IconButton
              icon="close-circle"
              accessibilityLabel="Clear search"
              onPress={() => props.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md },
  input: { paddingHorizontal: SPACING.sm },
});
