import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import {TONE_COLORS, type Tone} from './tones';

type BadgeProps = {label: string; tone?: Tone; icon?: IconName};

export default function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const {background, foreground} = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="caption" weight="semiBold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderRadius: theme.radii.badge,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
