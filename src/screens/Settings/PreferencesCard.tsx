import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import RowList from '../../components/RowList';
import {useShowToast} from '../../contexts/ToastContext';
import {
  clearRecentSearches,
  selectSettings,
  setAppearance,
  setLanguage,
  setRisingColor,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import ChoiceRow from './ChoiceRow';
import SettingsRow from './SettingsRow';

export default function PreferencesCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const language = useAppSelector(state => selectSettings(state).language);
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const risingColor = useAppSelector(
    state => selectSettings(state).risingColor,
  );

  function clearSearches(): void {
    dispatch(clearRecentSearches());
    showToast({message: t('settings.recentCleared')});
  }

  return (
    <Card>
      <RowList>
        <ChoiceRow
          icon="language-outline"
          label={t('settings.language')}
          options={['system', 'en', 'ko']}
          value={language}
          getOptionLabel={option => t(`settings.languages.${option}`)}
          onChange={option => dispatch(setLanguage(option))}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t('settings.appearance')}
          options={['system', 'light', 'dark']}
          value={appearance}
          getOptionLabel={option => t(`settings.appearances.${option}`)}
          onChange={option => dispatch(setAppearance(option))}
        />
        <ChoiceRow
          icon="color-palette-outline"
          label={t('settings.risingColor')}
          options={['system', 'green', 'red']}
          value={risingColor}
          getOptionLabel={option => t(`settings.risingColors.${option}`)}
          onChange={option => dispatch(setRisingColor(option))}
        />
        <SettingsRow
          icon="help-circle-outline"
          title={t('methodology.title')}
          onPress={() => navigation.navigate('Methodology')}
        />
        <SettingsRow
          icon="time-outline"
          title={t('settings.clearRecent')}
          hasChevron={false}
          onPress={clearSearches}
        />
      </RowList>
    </Card>
  );
}
