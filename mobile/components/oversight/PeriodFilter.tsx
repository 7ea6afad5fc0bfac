import { addDays, type Period } from '@duovink/core';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useServerTime';
import { useFormat, useT } from '../../hooks/useWords';
import { Pills } from '../ui/Choice';
import { Picker } from '../ui/Picker';
import { ButtonRow } from '../ui/Screen';

const LENGTHS = [7, 30, Infinity];

export function lastDays(days: number, today: string): Period {
  return days === Infinity ? {} : { from: addDays(today, 1 - days), to: today };
}

export function PeriodFilter({
  value: { from, to },
  onChange,
}: {
  value: Period;
  onChange(period: Period): void;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const preset = LENGTHS.find(
    (days) => lastDays(days, today).from === from && lastDays(days, today).to === to
  );

  const edge = (label: string, date: string, otherEdge: string): ReactNode => (
    <Picker
      part="date"
      label={label}
      text={format.date(date, 'medium')}
      value={{ date, time: '00:00' }}
      onChange={(chosen) => {
        const [first, last] = [chosen.date, otherEdge].sort();
        onChange({ from: first, to: last });
      }}
    />
  );

  return (
    <>
      <Pills
        label={t('oversight.period')}
        options={LENGTHS}
        labelOf={(days) =>
          days === Infinity ? t('oversight.allTime') : t('oversight.days', { n: days })
        }
        value={preset ?? null}
        onChange={(days) => onChange(lastDays(days, today))}
      />
      {!!from && !!to && (
        <ButtonRow>
          {edge(t('oversight.from'), from, to)}
          {edge(t('oversight.to'), to, from)}
        </ButtonRow>
      )}
    </>
  );
}
