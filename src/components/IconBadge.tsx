import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import {TONE_COLORS, type Tone} from './tones';

type IconBadgeProps = {tone?: Tone} & ({icon: IconName} | {monogramOf: string});

/** A decorative circle with an icon, or with the first letter of a name. */
export default function IconBadge({
  tone = 'positive',
  ...content
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const {background, foreground} = TONE_COLORS[tone];

  return (
    <View
      aria-hidden
      style={[styles.circle, {backgroundColor: colors[background]}]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={foreground} />
      ) : (
        <AppText weight="extraBold" color={foreground} allowFontScaling={false}>
          {content.monogramOf.charAt(0).toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: theme.sizes.iconBadge,
    height: theme.sizes.iconBadge,
    borderRadius: theme.radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
