import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Mascot, {type MascotProps} from '../../components/Mascot/Mascot';
import theme from '../../constants/theme';

const MAX_MASCOT_WIDTH = 164;
const MASCOT_SHARE_OF_WINDOW = 0.42;

type MascotRowProps = Omit<MascotProps, 'width' | 'style'> & {
  children: ReactNode;
};

/** The header's main figure, with the mascot beside it. */
export default function MascotRow({
  children,
  ...mascotProps
}: MascotRowProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  // The mascot gives way to larger text, so that a long price stays on one line.
  const mascotWidth = Math.min(
    MAX_MASCOT_WIDTH,
    (width * MASCOT_SHARE_OF_WINDOW) / fontScale,
  );

  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <Mascot {...mascotProps} width={mascotWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -theme.spacing.sm,
  },
  content: {
    flex: 1,
    alignItems: 'flex-start',
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.lg,
  },
});
