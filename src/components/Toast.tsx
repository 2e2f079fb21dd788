import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import FadeUp from './FadeUp';
import TextButton from './TextButton';

/** The distance above the bottom inset that clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 84;

export type ToastContent = {
  message: string;
  action?: {title: string; onPress: () => void};
};

type ToastProps = ToastContent & {onDismiss: () => void};

export default function Toast({
  message,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + BOTTOM_OFFSET;

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <FadeUp
      role="status"
      style={[styles.toast, {bottom, backgroundColor: colors.inverseSurface}]}>
      <AppText color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          title={action.title}
          color="inversePrimary"
          onPress={runAction}
        />
      )}
    </FadeUp>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: theme.spacing.lg,
    right: theme.spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.control,
  },
  message: {flex: 1, paddingVertical: 14},
});
