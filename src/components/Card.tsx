import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import FadeUp from './FadeUp';

type CardProps = {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
};

export default function Card({
  title,
  accessory,
  children,
}: CardProps): ReactElement {
  const colors = useColors();

  return (
    <FadeUp
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </FadeUp>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: theme.radii.card,
    borderWidth: 1,
    padding: theme.spacing.lg,
    gap: theme.spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
  },
});
