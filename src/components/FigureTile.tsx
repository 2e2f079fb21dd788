import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import theme, {type ColorName} from '../constants/theme';
import type {FigureId} from '../i18n/explanations';
import AppText from './AppText';
import FigureHelpButton from './FigureHelpButton';
import TrendArrow, {type TrendDirection} from './TrendArrow';

type FigureTileProps = {
  figureId: FigureId;
  label: string;
  value: string;
  arrow?: {direction: TrendDirection; color: ColorName; label?: string};
  isWarning?: boolean;
};

/** A labelled figure inside a `TileRow`. */
export default function FigureTile({
  figureId,
  label,
  value,
  arrow,
  isWarning = false,
}: FigureTileProps): ReactElement {
  const {t} = useTranslation();

  return (
    <FigureHelpButton
      figureId={figureId}
      labelParts={[
        label,
        value,
        arrow?.label ?? false,
        isWarning && t('conditions.macro.warning'),
      ]}
      style={styles.tile}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        {arrow && (
          <TrendArrow direction={arrow.direction} color={arrow.color} />
        )}
        <AppText weight="semiBold" color={isWarning ? 'danger' : 'text'}>
          {value}
        </AppText>
      </View>
    </FigureHelpButton>
  );
}

const styles = StyleSheet.create({
  tile: {justifyContent: 'center', gap: 2},
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.xs,
  },
});
