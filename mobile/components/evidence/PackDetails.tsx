import type { Pack } from '@duovink/core';
import type { ReactNode } from 'react';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Detail } from '../ui/Card';

const LOOKS = {
  same: { color: 'blue', icon: 'barcode' },
  different: { color: 'red', icon: 'warning' },
  unknown: { color: 'yellow', icon: 'help-circle' },
} as const;

export function PackBadge({ pack: { match } }: { pack: Pack }): ReactNode {
  return <Badge {...LOOKS[match]} label={useT()(`packMatch.${match}`)} />;
}

export function PackDetails({ label, pack }: { label: string; pack: Pack }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Detail label={label}>
        <PackBadge pack={pack} />
      </Detail>
      <Detail label={t('scan.expiry')}>
        {pack.expiry ? format.date(pack.expiry) : t('scan.noExpiry')}
      </Detail>
      <Detail label={t('scan.lot')}>{pack.lot}</Detail>
    </>
  );
}
