import { SECOND } from '@duovink/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useMe, useRequests, useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { checksOf, offersIn, offerToShow } from '../../stores/request-store';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { LostOfferNote } from './LostOfferNote';
import { OfferDetails } from './OfferDetails';

const SAYS_WHY_FOR_MS = 8 * SECOND;

/** Opens by itself for an offer, except over a check in progress. */
export function IncomingSheet(): ReactNode {
  const t = useT();
  const { requests } = useStores();
  const { user } = useMe();
  const [shownId, setShownId] = useState<string | null>(null);
  const { offer, isChecking, shown } = useRequests((state) => ({
    offer: offerToShow(state, user.id),
    isChecking: checksOf(state.views, user.id).length > 0,
    shown: state.views[shownId ?? ''],
  }));
  const lost = shown && 'lost' in shown ? shown : undefined;
  const nextId = isChecking ? null : (offer?.id ?? shownId);
  if (nextId !== shownId) setShownId(nextId);

  useEffect(() => {
    const timer = lost && setTimeout(() => setShownId(null), SAYS_WHY_FOR_MS);
    return () => clearTimeout(timer);
  }, [lost]);

  function close(): void {
    requests.setState(({ views }) => ({
      setAside: offersIn(views).map(({ offerId }) => String(offerId)),
    }));
    setShownId(null);
  }

  if (isChecking || !(offer || lost)) return null;
  return (
    <Sheet label={t('offer.title')} onClose={close}>
      {offer && (
        <OfferDetails key={offer.offerId} offer={offer} onDeclined={() => setShownId(null)} />
      )}
      {!offer && lost && (
        <>
          <LostOfferNote view={lost} />
          <Button large look="secondary" label={t('common.close')} onPress={close} />
        </>
      )}
    </Sheet>
  );
}
