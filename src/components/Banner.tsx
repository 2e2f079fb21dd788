import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import {TONE_COLORS, type Tone} from './tones';

type BannerProps = {
  icon: IconName;
  title: string;
  description: string;
  tone?: Tone;
};

export default function Banner({
  icon,
  title,
  description,
  tone = 'warning',
}: BannerProps): ReactElement {
  const colors = useColors();
  const {background, foreground} = TONE_COLORS[tone];

  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.text}>
        <AppText weight="semiBold" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption" color={foreground}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radii.control,
  },
  text: {flex: 1},
});
