import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import theme, {type ColorName} from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';

type ProgressBarProps = {fillPct: number; color: ColorName; markerPct?: number};

/** A decorative bar; the figure that it draws is always printed beside it. */
export default function ProgressBar({
  fillPct,
  color,
  markerPct,
}: ProgressBarProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors.track}]}>
      <View
        style={[
          styles.bar,
          {width: `${fillPct}%`, backgroundColor: colors[color]},
        ]}
      />
      {markerPct !== undefined && (
        <View
          style={[
            styles.marker,
            {left: `${markerPct}%`, backgroundColor: colors.text},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: theme.radii.pill},
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
  },
});
