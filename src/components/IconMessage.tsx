import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import AppText from './AppText';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import type {Tone} from './tones';

type IconMessageProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  action?: ReactNode;
};

/** A short message inside a card: an icon, two lines of text and an optional action. */
export default function IconMessage({
  icon,
  tone,
  title,
  description,
  action,
}: IconMessageProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md},
  text: {flex: 1, gap: 2},
});
