import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import FigureHelpButton from '../../../components/FigureHelpButton';
import Icon from '../../../components/Icon';
import theme from '../../../constants/theme';
import {useColors} from '../../../contexts/ThemeContext';
import useIsNarrowWindow from '../../../hooks/useIsNarrowWindow';
import type {FigureId} from '../../../i18n/explanations';

const STATUS_COLUMN_WIDTH = 32;

type ConditionProps = {
  figureId: FigureId;
  title: string;
  value: string;
  requirement: string;
  isMet: boolean;
  /** What would meet the condition: one line, or a lead-in followed by list items. Shown only when it fails. */
  remedyLines: readonly string[];
  children: ReactNode;
};

export default function Condition({
  figureId,
  title,
  value,
  requirement,
  isMet,
  remedyLines,
  children,
}: ConditionProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const isIndented = !useIsNarrowWindow();

  return (
    <View style={styles.condition}>
      <FigureHelpButton
        figureId={figureId}
        labelParts={[
          title,
          value,
          t(isMet ? 'conditions.met' : 'conditions.failed'),
          requirement,
        ]}
        style={styles.summary}>
        <View style={styles.status}>
          <Icon
            name={isMet ? 'checkmark-circle' : 'close-circle'}
            size={22}
            color={isMet ? 'primary' : 'danger'}
          />
        </View>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="row">{title}</AppText>
            <Icon name="information-circle-outline" size={15} />
            <AppText variant="row" style={styles.value}>
              {value}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {requirement}
          </AppText>
        </View>
      </FigureHelpButton>
      <View style={[styles.details, isIndented && styles.indented]}>
        {children}
        {!isMet && (
          <View style={[styles.remedy, {backgroundColor: colors.warningMuted}]}>
            {remedyLines.map((line, index) => (
              <AppText
                key={line}
                variant="caption"
                color="warning"
                weight={index === 0 ? 'semiBold' : 'regular'}>
                {index === 0 ? line : `• ${line}`}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  condition: {paddingVertical: theme.spacing.md, gap: theme.spacing.xs},
  summary: {flexDirection: 'row'},
  status: {width: STATUS_COLUMN_WIDTH},
  text: {flex: 1, gap: 2},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.xs,
  },
  value: {marginLeft: 'auto'},
  details: {gap: 10},
  indented: {marginLeft: STATUS_COLUMN_WIDTH},
  remedy: {
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: theme.spacing.sm,
    borderRadius: 10,
  },
});
