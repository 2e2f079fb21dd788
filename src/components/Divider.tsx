import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../contexts/ThemeContext';

export default function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.line, {backgroundColor: colors.border}]} />;
}

const styles = StyleSheet.create({
  line: {height: 1},
});
