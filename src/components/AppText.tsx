import {useContext, type ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import theme, {type ColorName} from '../constants/theme';
import {FixedTextSizeContext} from '../contexts/FixedTextSizeContext';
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
  const isTextSizeFixed = useContext(FixedTextSizeContext);
  const typography = theme.typography[variant];

  return (
    <Text
      allowFontScaling={!isTextSizeFixed}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={typography.maxScale}
      {...textProps}
      style={[
        styles.text,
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
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
