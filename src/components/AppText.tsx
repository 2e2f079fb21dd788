import {useContext, type ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import theme, {type ColorName} from '../constants/theme';
import {StaticImageContext} from '../contexts/StaticImageContext';
import {useColors} from '../contexts/ThemeContext';

export type AppTextProps = TextProps & {
  variant?: keyof typeof theme.typography;
  weight?: keyof typeof theme.fonts;
  color?: ColorName;
  align?: 'center' | 'right';
};

export default function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const isStaticImage = useContext(StaticImageContext);
  const typography = theme.typography[variant];

  return (
    <Text
      allowFontScaling={!isStaticImage}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={typography.maxScale}
      {...textProps}
      style={[
        styles.text,
        !isStaticImage && styles.tabularFigures,
        {
          color: colors[color],
          fontFamily: theme.fonts[weight ?? typography.weight],
          fontSize: typography.fontSize,
          lineHeight: typography.lineHeight,
          textAlign: align,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  // Figures keep their width when a price refreshes.
  tabularFigures: {fontVariant: ['tabular-nums']},
});
