import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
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
 * A column of cards that ends above the keyboard. Its parent must start at the top
 * of the window, since the overlap is computed from the frame within the parent.
 */
export default function KeyboardScrollView({
  contentStyle,
  children,
}: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView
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
