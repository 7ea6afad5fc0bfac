import type { LostOffer } from '@duovink/core';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useWords';
import { Empty } from '../ui/States';

export function LostOfferNote({ view }: { view: LostOffer }): ReactNode {
  const t = useT();
  return (
    <Empty
      icon="arrow-redo-outline"
      title={t(`offer.lost.${view.lost}`)}
      hint={t('offer.nothingToDo')}
    />
  );
}
