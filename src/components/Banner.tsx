import type {ReactElement, ReactNode} from 'react';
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
  action?: ReactNode;
};

export default function Banner({
  icon,
  title,
  description,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const {background, foreground} = TONE_COLORS[tone];

  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={22} color={foreground} />
      <View accessible role="alert" style={styles.text}>
        <AppText weight="semiBold" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption" color={foreground}>
          {description}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.control,
  },
  text: {flex: 1, paddingVertical: theme.spacing.md},
});
