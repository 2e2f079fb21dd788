import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import RowList from '../../components/RowList';
import SourceRow from '../../components/SourceRow';
import type {SourceListRow} from '../../utils/sources';

type SourcesCardProps = {
  rows: readonly SourceListRow[];
  hasNewsFailed: boolean;
  hasDisclosureFailed: boolean;
};

export default function SourcesCard({
  rows,
  hasNewsFailed,
  hasDisclosureFailed,
}: SourcesCardProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Card title={t('move.sources')}>
      {hasNewsFailed && (
        <AppText variant="caption" color="warning">
          {t('move.newsMissing')}
        </AppText>
      )}
      {hasDisclosureFailed && (
        <AppText variant="caption" color="warning">
          {t('move.disclosuresFailed')}
        </AppText>
      )}
      <RowList>
        {rows.map(row => (
          <SourceRow key={row.source.url} {...row} />
        ))}
      </RowList>
    </Card>
  );
}
