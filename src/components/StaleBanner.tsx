import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FailureKind} from '../api/failure';
import useLanguage from '../hooks/useLanguage';
import useNow from '../hooks/useNow';
import {formatAge} from '../utils/formatDate';
import Banner from './Banner';
import IconButton from './IconButton';

type StaleBannerProps = {
  failure: FailureKind;
  subject: 'prices' | 'verdict';
  /** When the data on screen was last current (RFC 3339), or null when there is none. */
  currentAt: string | null;
  onRetry: () => void;
};

export default function StaleBanner({
  failure,
  subject,
  currentAt,
  onRetry,
}: StaleBannerProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useNow();

  return (
    <Banner
      icon="cloud-offline-outline"
      action={
        <IconButton
          icon="refresh"
          label={t('common.refresh')}
          size={20}
          color="warning"
          onPress={() => onRetry()}
        />
      }
      title={t(`errors.${failure}.title`)}
      description={
        currentAt === null
          ? t(`errors.${failure}.description`)
          : t(`stale.${subject}`, {age: formatAge(currentAt, now, language)})
      }
    />
  );
}
