import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSources} from '../../api/useSources';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import RowList from '../../components/RowList';
import SourceRow from '../../components/SourceRow';

const MAX_HEADLINE_COUNT = 3;

type HeadlinesCardProps = {symbol: string};

/** Appears only when there are headlines; Move Detail tells why there are none. */
export default function HeadlinesCard({
  symbol,
}: HeadlinesCardProps): ReactElement | null {
  const {t} = useTranslation();
  const sources = useSources(symbol).data?.sources ?? [];
  if (sources.length === 0) {
    return null;
  }

  return (
    <Card title={t('verdict.inTheNews')}>
      <RowList>
        {sources.slice(0, MAX_HEADLINE_COUNT).map(source => (
          <SourceRow key={source.url} source={source} />
        ))}
      </RowList>
      <AppText variant="caption" color="textSecondary">
        {t('verdict.newsNote')}
      </AppText>
    </Card>
  );
}
