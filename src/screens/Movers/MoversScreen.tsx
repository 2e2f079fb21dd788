import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {Market, MoverDirection} from '../../api/types';
import {useMovers} from '../../api/useMovers';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import PullToRefresh from '../../components/PullToRefresh';
import SegmentedControl from '../../components/SegmentedControl';
import TabScreen, {tabContentStyle} from '../../components/TabScreen';
import useLanguage from '../../hooks/useLanguage';
import useNow from '../../hooks/useNow';
import {formatQuoteLabel} from '../../i18n/formatQuoteLabel';
import MoversList from './MoversList';

const EXCHANGES: readonly Market[] = [
  'KOSPI',
  'KOSDAQ',
  'NASDAQ',
  'NYSE',
  'AMEX',
];
const DIRECTIONS: readonly MoverDirection[] = ['gainers', 'losers'];

export default function MoversScreen(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const [market, setMarket] = useState<Market>(
    language === 'ko' ? 'KOSPI' : 'NASDAQ',
  );
  const [direction, setDirection] = useState<MoverDirection>('gainers');
  const query = useMovers(market, direction);
  const topMover = query.data?.movers[0];

  return (
    <TabScreen
      title={t('tabs.Movers')}
      subtitle={
        topMover
          ? formatQuoteLabel(topMover, {t, language, now})
          : t('movers.subtitle')
      }
      accessory={
        <Chip
          icon="search"
          label={t('movers.search')}
          onPress={() => navigation.navigate('MoveSearch')}
        />
      }>
      <ScrollView
        contentContainerStyle={tabContentStyle}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        <ChipRow role="radiogroup" aria-label={t('movers.market')}>
          {EXCHANGES.map(exchange => (
            <Chip
              key={exchange}
              label={t(`markets.${exchange}`)}
              isSelected={exchange === market}
              onPress={() => setMarket(exchange)}
            />
          ))}
        </ChipRow>
        <SegmentedControl
          label={t('movers.direction')}
          options={DIRECTIONS}
          value={direction}
          getOptionLabel={option => t(`movers.directions.${option}`)}
          onChange={setDirection}
        />
        <MoversList query={query} market={market} direction={direction} />
      </ScrollView>
    </TabScreen>
  );
}
