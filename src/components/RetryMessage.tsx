import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import theme from '../constants/theme';
import useIsLargeText from '../hooks/useIsLargeText';
import useIsNarrowWindow from '../hooks/useIsNarrowWindow';
import Button from './Button';
import IconMessage from './IconMessage';

type RetryMessageProps = {
  title: string;
  description: string;
  isRetrying: boolean;
  onRetry: () => void;
};

/** A failure that replaces the content of one card. */
export default function RetryMessage({
  title,
  description,
  isRetrying,
  onRetry,
}: RetryMessageProps): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrowWindow() || isLargeText;
  const button = (
    <Button
      title={t('common.retry')}
      variant="secondary"
      isBusy={isRetrying}
      onPress={() => onRetry()}
      style={styles.button}
    />
  );

  return (
    <>
      <IconMessage
        icon="alert-circle-outline"
        tone="warning"
        title={title}
        description={description}
        action={!isStacked && button}
      />
      {isStacked && button}
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: theme.sizes.touchTarget},
});
