import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {version} from '../../../package.json';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import IconMessage from '../../components/IconMessage';
import KeyboardScrollView from '../../components/KeyboardScrollView';
import SegmentedControl from '../../components/SegmentedControl';
import StorageErrorBanner from '../../components/StorageErrorBanner';
import TabScreen, {tabContentStyle} from '../../components/TabScreen';
import {LEVELS} from '../../constants/levels';
import {
  selectSettings,
  setLevel,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import CashCard from './CashCard';
import PreferencesCard from './PreferencesCard';

export default function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const level = useAppSelector(state => selectSettings(state).level);

  return (
    <TabScreen title={t('tabs.Settings')} subtitle={t('settings.subtitle')}>
      <KeyboardScrollView contentStyle={tabContentStyle}>
        <StorageErrorBanner />
        <Card title={t('settings.level')}>
          <SegmentedControl
            label={t('settings.level')}
            options={LEVELS}
            value={level}
            getOptionLabel={option => t(`levels.${option}`)}
            onChange={option => dispatch(setLevel(option))}
          />
        </Card>
        <CashCard />
        <PreferencesCard />
        <Card title={t('settings.dataTitle')}>
          <AppText color="textSecondary">{t('settings.dataDelay')}</AppText>
          <AppText color="textSecondary">{t('settings.dataSources')}</AppText>
        </Card>
        <Card title={t('settings.privacyTitle')}>
          <IconMessage
            icon="phone-portrait-outline"
            title={t('settings.onPhoneTitle')}
            description={t('settings.onPhone')}
          />
          <IconMessage
            icon="server-outline"
            title={t('settings.onServerTitle')}
            description={t('settings.onServer')}
          />
        </Card>
        <Disclaimer />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', {version})}
        </AppText>
      </KeyboardScrollView>
    </TabScreen>
  );
}
