import { FINAL_STATUSES, type Status } from '@duovink/core';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useWords';
import { Pills } from '../ui/Choice';

const OPTIONS = [undefined, ...FINAL_STATUSES];

export function StatusFilter(props: {
  value: Status | undefined;
  onChange(status: Status | undefined): void;
}): ReactNode {
  const t = useT();
  return (
    <Pills<Status | undefined>
      label={t('history.status')}
      options={OPTIONS}
      labelOf={(status) => t(status ? `status.${status}` : 'history.all')}
      {...props}
    />
  );
}
