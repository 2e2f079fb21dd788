import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import type {Currency} from '../../api/types';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import SegmentedControl from '../../components/SegmentedControl';
import theme from '../../constants/theme';
import {useTheme} from '../../contexts/ThemeContext';
import useIsLargeText from '../../hooks/useIsLargeText';
import useLanguage from '../../hooks/useLanguage';
import {MAX_CASH_AMOUNT, MAX_CASH_TEXT_LENGTH} from '../../services/verdict';
import {formatCash} from '../../utils/formatNumber';
import useCashField from './useCashField';

const CURRENCIES: readonly Currency[] = ['KRW', 'USD'];

export default function CashCard(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {colors, colorScheme} = useTheme();
  const isLargeText = useIsLargeText();
  const {
    text,
    currency,
    errorCause,
    savedAmount,
    changeText,
    commitText,
    changeCurrency,
  } = useCashField();
  const limits = {
    maxAmount: formatCash(MAX_CASH_AMOUNT, currency, language),
    maxLength: MAX_CASH_TEXT_LENGTH,
  };

  return (
    <Card
      title={t('settings.cash')}
      accessory={<Badge label={t('settings.optional')} />}>
      <View style={styles.controls}>
        <TextInput
          accessibilityLabel={t('settings.cash')}
          accessibilityHint={t('settings.cashHint')}
          value={text}
          placeholder={t(`settings.cashPlaceholder.${currency}`)}
          placeholderTextColor={colors.textSecondary}
          // A won amount can hold units such as 만, which a number pad lacks.
          inputMode={
            currency === 'KRW' && language === 'ko' ? 'text' : 'decimal'
          }
          enterKeyHint="done"
          autoComplete="off"
          keyboardAppearance={colorScheme}
          autoCorrect={false}
          maxFontSizeMultiplier={theme.typography.figure.maxScale}
          onChangeText={changeText}
          onBlur={commitText}
          style={[
            styles.input,
            isLargeText && styles.fullWidth,
            {
              color: colors.text,
              backgroundColor: colors.surfaceMuted,
              borderColor: errorCause ? colors.danger : colors.surfaceMuted,
            },
          ]}
        />
        <SegmentedControl
          label={t('settings.currency')}
          options={CURRENCIES}
          value={currency}
          getOptionLabel={option => option}
          onChange={changeCurrency}
        />
      </View>
      <View aria-live="polite" style={styles.messages}>
        {errorCause && (
          <AppText
            variant="caption"
            weight="semiBold"
            color="danger"
            role="alert">
            {t(`settings.cashErrors.${errorCause}`, limits)}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {savedAmount === null
            ? t('settings.cashHint')
            : t(errorCause ? 'settings.cashKept' : 'settings.cashSaved', {
                amount: formatCash(savedAmount, currency, language),
              })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm},
  input: {
    flexGrow: 1,
    width: 120,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.control,
    borderWidth: 1,
    fontFamily: theme.fonts.semiBold,
    fontSize: theme.typography.row.fontSize,
  },
  fullWidth: {width: '100%'},
  messages: {gap: 2},
});
