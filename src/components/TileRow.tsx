import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import useIsLargeText from '../hooks/useIsLargeText';

type TileRowProps = {children: ReactNode};

/** Draws each child on a tile of equal width. The tiles stack in large text. */
export default function TileRow({children}: TileRowProps): ReactElement {
  const colors = useColors();
  const isRow = !useIsLargeText();

  return (
    <View style={[styles.tiles, isRow && styles.row]}>
      {Children.map(children, child => (
        <View
          style={[
            styles.tile,
            isRow && styles.equalWidth,
            {backgroundColor: colors.surfaceMuted},
          ]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {gap: 6},
  row: {flexDirection: 'row'},
  tile: {
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: theme.spacing.xs,
    borderRadius: theme.radii.control,
  },
  equalWidth: {flex: 1},
});
