import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Mascot, {type MascotPose} from './Mascot/Mascot';

const CIRCLE_SIZE = 160;

type MessageStateProps = {
  pose: MascotPose;
  title: string;
  description: ReactNode;
  action?: {title: string; onPress: () => void; isBusy?: boolean};
};

/** The mascot with a message, for a screen that is empty or could not load. */
export default function MessageState({
  pose,
  title,
  description,
  action,
}: MessageStateProps): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.container}>
      <View style={[styles.circle, {backgroundColor: colors.primaryMuted}]}>
        <Mascot
          pose={pose}
          width={CIRCLE_SIZE - 8}
          style={pose === 'idle' && styles.centeredMascot}
        />
      </View>
      <AppText variant="cardTitle" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {description}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    padding: theme.spacing.lg,
    paddingBottom: theme.spacing.xl,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: theme.radii.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: theme.spacing.md,
  },
  // The drawing leaves room on the left for an arm, which the idle pose lacks.
  centeredMascot: {marginRight: 21},

  button: {marginTop: theme.spacing.md, paddingHorizontal: theme.spacing.xl},
});
