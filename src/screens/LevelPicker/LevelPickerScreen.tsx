import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Level} from '../../api/types';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Disclaimer from '../../components/Disclaimer';
import GradientHeader from '../../components/GradientHeader';
import Mascot from '../../components/Mascot/Mascot';
import {LEVELS} from '../../constants/levels';
import theme from '../../constants/theme';
import useLanguage from '../../hooks/useLanguage';
import {completeOnboarding, setCashCurrency, useAppDispatch} from '../../store';
import LevelOption from './LevelOption';

/** In points at the default text size. A shorter window drops the mascot to leave room for the options. */
const MIN_HEIGHT_FOR_MASCOT = 740;

export default function LevelPickerScreen(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const hasMascot = height / fontScale >= MIN_HEIGHT_FOR_MASCOT;
  const [selectedLevel, setSelectedLevel] = useState<Level>('beginner');
  const [isScrolled, setIsScrolled] = useState(false);

  function finishOnboarding(): void {
    dispatch(setCashCurrency(language === 'ko' ? 'KRW' : 'USD'));
    dispatch(completeOnboarding(selectedLevel));
  }

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > 0)
        }>
        <GradientHeader style={styles.header}>
          <AppText
            weight="semiBold"
            color="onHeaderSecondary"
            style={styles.appName}>
            {t('common.appName')}
          </AppText>
          <AppText variant="screenTitle" color="onHeader" role="heading">
            {t('levelPicker.headline')}
          </AppText>
          <AppText color="onHeaderSecondary">
            {t('levelPicker.subhead')}
          </AppText>
          {hasMascot && (
            <Mascot
              pose="thumbsUp"
              width={176}
              isReacting
              style={styles.mascot}
            />
          )}
        </GradientHeader>
        <View
          role="radiogroup"
          aria-label={t('levelPicker.question')}
          style={styles.options}>
          <AppText variant="cardTitle" role="heading" style={styles.question}>
            {t('levelPicker.question')}
          </AppText>
          {LEVELS.map(level => (
            <LevelOption
              key={level}
              level={level}
              isSelected={level === selectedLevel}
              onPress={() => setSelectedLevel(level)}
            />
          ))}
        </View>
      </ScrollView>
      {isScrolled && (
        <View style={[styles.statusBarFill, {height: insets.top}]} />
      )}
      <View
        style={[
          styles.footer,
          {paddingBottom: Math.max(insets.bottom, theme.spacing.lg)},
        ]}>
        <Disclaimer />
        <Button title={t('levelPicker.start')} onPress={finishOnboarding} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {gap: 6},
  statusBarFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: theme.gradients.brand[0],
  },
  appName: {marginTop: theme.spacing.xs},
  mascot: {alignSelf: 'center', marginBottom: -theme.spacing.header},
  options: {padding: theme.spacing.lg, gap: theme.spacing.sm},
  question: {margin: theme.spacing.xs},
  footer: {
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    gap: theme.spacing.sm,
  },
});
