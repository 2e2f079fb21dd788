import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

type AnchoredRowProps = {
  top: number;
  /** From 0 (left edge) to 1 (right edge). The content covers that position and stays inside the chart. */
  position: number;
  children: ReactNode;
};

export default function AnchoredRow({
  top,
  position,
  children,
}: AnchoredRowProps): ReactElement {
  return (
    <View style={[styles.row, {top}]}>
      <View style={{flexGrow: position}} />
      {children}
      <View style={{flexGrow: 1 - position}} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
});
