import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FailureKind} from '../api/failure';
import MessageState from './MessageState';

export type ErrorStateProps = {
  failure: FailureKind;
  /** Replaces the general description when the device is offline. */
  offlineDescription?: string;
  isRetrying: boolean;
  onRetry: () => void;
};

export default function ErrorState({
  failure,
  offlineDescription,
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const description = t(`errors.${failure}.description`);

  return (
    <MessageState
      pose="offline"
      title={t(`errors.${failure}.title`)}
      description={
        failure === 'offline'
          ? (offlineDescription ?? description)
          : description
      }
      action={{
        title: t('common.tryAgain'),
        onPress: () => onRetry(),
        isBusy: isRetrying,
      }}
    />
  );
}
