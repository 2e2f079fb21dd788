import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import theme from '../constants/theme';
import {useTheme} from '../contexts/ThemeContext';
import Icon from './Icon';
import IconButton from './IconButton';
import TextButton from './TextButton';

type SearchBarProps = {
  hasText: boolean;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  /** Adds a cancel button. */
  onCancel?: () => void;
};

/** The field is uncontrolled: writing its text back would break a Korean syllable in composition. */
export default function SearchBar({
  hasText,
  autoFocus,
  onChangeText,
  onFocus,
  onCancel,
}: SearchBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors, colorScheme} = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    onChangeText('');
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.field, {backgroundColor: colors.surface}]}>
        <Icon name="search" color="textSecondary" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.textSecondary}
          autoCapitalize="none"
          autoComplete="off"
          keyboardAppearance={colorScheme}
          autoCorrect={false}
          autoFocus={autoFocus}
          enterKeyHint="search"
          maxFontSizeMultiplier={theme.typography.screenTitle.maxScale}
          onChangeText={onChangeText}
          onFocus={onFocus}
          style={[styles.input, {color: colors.text}]}
        />
        {hasText && (
          <IconButton
            icon="close-circle"
            label={t('search.clear')}
            size={20}
            color="textSecondary"
            onPress={clearText}
          />
        )}
      </View>
      {onCancel && (
        <TextButton
          title={t('common.cancel')}
          color="onHeader"
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: theme.radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.button,
    paddingLeft: 10,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.row.fontSize,
  },
});
