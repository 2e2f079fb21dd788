import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';

import type {MoveExplanationResult} from '../../api/useMoveExplanation';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import CitationMarker, {
  CITATION_MARKER_SIZE,
} from '../../components/CitationMarker';
import LoadingRegion from '../../components/LoadingRegion';
import RetryMessage from '../../components/RetryMessage';
import Skeleton from '../../components/Skeleton';
import theme from '../../constants/theme';
import useLanguage from '../../hooks/useLanguage';
import useNow from '../../hooks/useNow';
import {formatAge} from '../../utils/formatDate';
import {splitCitations, type SourceListRow} from '../../utils/sources';

const CITATION_HIT_SLOP = (theme.sizes.touchTarget - CITATION_MARKER_SIZE) / 2;

function Citation({
  source,
  citationNumber,
}: Required<SourceListRow>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Pressable
      role="link"
      aria-label={t('move.citation', {
        number: citationNumber,
        title: source.title,
      })}
      hitSlop={CITATION_HIT_SLOP}
      onPress={() => navigation.navigate('SourceBrowser', {url: source.url})}
      style={({pressed}) => pressed && styles.pressed}>
      <CitationMarker citationNumber={citationNumber} />
    </Pressable>
  );
}

export function SummarySkeletonCard(): ReactElement {
  const {t} = useTranslation();

  return (
    <Card title={t('move.summaryTitle')}>
      <LoadingRegion>
        <Skeleton height={16} />
        <Skeleton height={16} />
        <Skeleton height={16} width="60%" />
      </LoadingRegion>
    </Card>
  );
}

export default function SummaryCard({
  explanation,
  hasFailed,
  isFetching,
  refetch,
}: MoveExplanationResult): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useNow();

  if (!explanation && hasFailed) {
    return (
      <Card>
        <RetryMessage
          title={t('move.summaryUnavailable')}
          description={t('move.summaryUnavailableDetail')}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      </Card>
    );
  }
  if (!explanation) {
    return <SummarySkeletonCard />;
  }
  return (
    <Card
      title={t('move.summaryTitle')}
      accessory={
        <Badge
          label={t('move.summaryBadge', {
            level: t(`levels.${explanation.level}`),
          })}
        />
      }>
      <AppText testID="summary" variant="paragraph">
        {splitCitations(explanation.summary, explanation.sources).map(
          (segment, index) =>
            typeof segment === 'string' ? (
              segment
            ) : (
              <Citation key={index} {...segment} />
            ),
        )}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('move.summaryNote', {
          age: formatAge(explanation.generatedAt, now, language),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: theme.pressedOpacity},
});
