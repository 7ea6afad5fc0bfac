import type { Overview, Period } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { DailyChart } from '../../components/oversight/DailyChart';
import { lastDays, PeriodFilter } from '../../components/oversight/PeriodFilter';
import { Ranking } from '../../components/oversight/Ranking';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { Failure, Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Empty, Loaded } from '../../components/ui/States';
import { StatTile, StatTiles } from '../../components/ui/StatTile';
import { useCall, useChange } from '../../hooks/useServerData';
import { useToday } from '../../hooks/useServerTime';
import { useStores, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { formatCountdown } from '../../utils/format';

function Figures({ overview, period }: { overview: Overview; period: Period }): ReactNode {
  const t = useT();
  const { total, checked, expired, escalated, medianSeconds, days, rejections, checkers } =
    overview;
  if (total === 0)
    return (
      <Empty
        icon="stats-chart-outline"
        title={t('oversight.none')}
        hint={t('oversight.noneHint')}
      />
    );
  // A cancelled request needed no check. Rounded down, so that one expiry never reads as 100%.
  const wanted = checked + expired;
  return (
    <>
      <StatTiles>
        <StatTile
          label={t('oversight.inTime', { checked, wanted })}
          figure={wanted ? `${Math.floor((100 * checked) / wanted)}%` : '–'}
          edge="bg-primary"
        />
        <StatTile
          label={t('oversight.median')}
          figure={medianSeconds === null ? '–' : formatCountdown(medianSeconds)}
          edge="bg-blue"
        />
        <StatTile label={t('oversight.escalated')} figure={escalated} edge="bg-purple" />
        <StatTile label={t('status.expired')} figure={expired} edge="bg-reject" />
      </StatTiles>
      {days.length > 0 && (
        <Card caption={t('oversight.byDay')}>
          <DailyChart days={days} period={period} />
        </Card>
      )}
      <Ranking
        caption={t('oversight.reasons')}
        rows={rejections.map(({ reason, count }) => ({
          label: t(`rejectReason.${reason}`),
          count,
        }))}
      />
      <Ranking
        caption={t('oversight.load')}
        rows={checkers.map(({ displayName, count }) => ({ label: displayName, count }))}
      />
    </>
  );
}

export function OverviewScreen(): ReactNode {
  const t = useT();
  const { api } = useStores();
  const { id, name } = useTeam();
  const [period, setPeriod] = useState(lastDays(7, useToday()));
  const query = useCall(
    'getOverview',
    { id, query: period },
    { refetchInterval: ({ state }) => !!state.data?.pendingWrites && 2000 }
  );
  const retry = useChange(() => api('retryAllRecords', { id }));
  const { failedWrites = 0, pendingWrites = 0 } = query.data ?? {};
  return (
    <Screen header={<Header title={t('oversight.overview')} note={name} />}>
      {failedWrites > 0 && (
        <Notice tone="danger" title={t('oversight.failedWrites', { count: failedWrites })}>
          <Failure error={retry.error} />
          <Button
            look="secondary"
            icon="refresh"
            label={t('oversight.retryAll')}
            busy={retry.isPending}
            onPress={retry.mutate}
          />
        </Notice>
      )}
      {pendingWrites > 0 && (
        <Notice icon="sync" title={t('oversight.pendingWrites', { n: pendingWrites })} />
      )}
      <PeriodFilter value={period} onChange={setPeriod} />
      <Loaded query={query}>{(overview) => <Figures overview={overview} period={period} />}</Loaded>
    </Screen>
  );
}
