import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useColors} from '../contexts/ThemeContext';
import MessageState from './MessageState';

type CrashMessageProps = {onRestart: () => void};

export default function CrashMessage({
  onRestart,
}: CrashMessageProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.background}]}>
      <MessageState
        pose="offline"
        title={t('errors.crash.title')}
        description={t('errors.crash.description')}
        action={{title: t('errors.crash.action'), onPress: onRestart}}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
