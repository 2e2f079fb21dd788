import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import theme from '../constants/theme';

type KeyboardScrollViewProps = {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * A column of cards that ends above the keyboard. iOS insets the scroll view itself; Android
 * pads it by the overlap, which is correct only when the parent starts at the top of the window.
 */
export default function KeyboardScrollView({
  contentStyle,
  children,
}: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.container}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {flexGrow: 1, padding: theme.spacing.lg, gap: theme.spacing.md},
});
