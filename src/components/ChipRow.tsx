import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';

import theme from '../constants/theme';

/** Chips that scroll sideways, through the screen's side padding. */
export default function ChipRow(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, marginHorizontal: -theme.spacing.lg},
  content: {flexGrow: 1, paddingHorizontal: theme.spacing.lg, gap: 6},
});
