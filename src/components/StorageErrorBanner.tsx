import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectStorageError, useAppSelector} from '../store';
import Banner from './Banner';

/** Tells the user when settings and favorites are not being saved. */
export default function StorageErrorBanner(): ReactElement | null {
  const {t} = useTranslation();
  const storageError = useAppSelector(selectStorageError);
  if (storageError === null) {
    return null;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      title={t(`storageErrors.${storageError}.title`)}
      description={t(`storageErrors.${storageError}.description`)}
    />
  );
}
