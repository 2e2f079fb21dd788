import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsSampleData} from '../api/useServerStatus';
import Badge from './Badge';

type SampleDataBadgeProps = {isOverHeader?: boolean};

/** Marks a screen while the server reports generated prices. */
export default function SampleDataBadge({
  isOverHeader = false,
}: SampleDataBadgeProps): ReactElement | null {
  const {t} = useTranslation();
  const isSampleData = useIsSampleData();

  return isSampleData ? (
    <Badge
      label={t('common.sampleData')}
      tone={isOverHeader ? 'header' : 'warning'}
    />
  ) : null;
}
