import {useTranslation} from 'react-i18next';

import type {Language} from '../api/types';

export default function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}
