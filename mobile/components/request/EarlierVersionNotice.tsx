import type { CheckRequest } from '@duovink/core';
import type { ReactNode } from 'react';
import { useFormat, useT } from '../../hooks/useWords';
import { Notice } from '../ui/Notice';

export function EarlierVersionNotice({ request }: { request: CheckRequest }): ReactNode {
  const t = useT();
  return (
    <Notice
      tone="danger"
      title={t('request.earlierTitle')}
      body={t('request.earlierBody', { dose: useFormat().dose(request) })}
    />
  );
}
