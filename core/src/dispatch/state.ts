import type { PushMessage } from '../contract/push';
import type {
  CheckRequest,
  Pack,
  Recent,
  RecipientRole,
  Step,
  Warning,
} from '../contract/requests';
import type { Roster } from '../roster';
import { findWarnings, type Circumstances } from '../warnings';

/** A person as the request remembers them. */
export interface Signer {
  id: string;
  displayName: string;
  email: string;
  invitedBy: string | null;
}

export interface Actor {
  user: Signer;
  deviceId: string;
}

export type OfferEnd =
  'accepted' | 'declined' | 'timed_out' | 'undelivered' | 'escalation' | 'withdrawn';

export interface Offer {
  id: string;
  userId: string;
  displayName: string;
  role: RecipientRole;
  offeredAt: number;
  /** The team's timeout: it ends a colleague's offer, and stalls an escalated one. */
  answerBy: number;
  /** When the holder really loses it. */
  endsAt: number;
  /** A device of the holder said that it arrived. */
  confirmed: boolean;
  ended: OfferEnd | null;
}

/** What the requester sent, with copies of what it rests on. It never changes. */
export interface Particulars extends Pick<
  CheckRequest,
  'dose' | 'unit' | 'route' | 'plannedAt' | 'note' | 'client' | 'prescription' | 'photoIds' | 'pack'
> {
  requester: Signer;
  deviceId: string;
}

export interface Progress {
  offers: Offer[];
  steps: Step[];
  recipientRole: RecipientRole | null;
  checker: Signer | null;
  /** What the checker had in front of them when they decided. */
  verdict: { warnings: Warning[]; recent: Recent; pack: Pack | null; text: string | null } | null;
}

/** A request as it is stored. access.ts turns it into what one person may see. */
export interface RequestState extends Pick<
  CheckRequest,
  | 'id'
  | 'teamId'
  | 'clientId'
  | 'prescriptionId'
  | 'requesterId'
  | 'checkerId'
  | 'status'
  | 'escalated'
  | 'createdAt'
  | 'deadlineAt'
  | 'resolvedAt'
  | 'rejectReason'
  | 'recordSync'
  | 'administration'
  | 'administrationSync'
  | 'recordFailure'
  | 'revision'
> {
  particulars: Particulars;
  progress: Progress;
  /** When the rules must look at it again; null once it is final. */
  dueAt: string | null;
}

/** Everything outside the request that the rules may look at. */
export interface World {
  roster: Roster;
  circumstances: Circumstances;
  now: number;
}

export interface Delivery {
  userId: string;
  message: PushMessage;
  /** The device that sent the request, which must not ring for it. */
  exceptDeviceId?: string;
}

export function openOffers(request: RequestState): Offer[] {
  return request.progress.offers.filter((offer) => !offer.ended);
}

export function offerHeldBy(request: RequestState, userId: string): Offer | undefined {
  return openOffers(request).find((offer) => offer.userId === userId);
}

/** The requester, the checker, and whoever holds an offer. */
export function involvedIn(request: RequestState): string[] {
  const { requesterId, checkerId } = request;
  return checkerId
    ? [requesterId, checkerId]
    : [requesterId, ...openOffers(request).map((offer) => offer.userId)];
}

export function warningsOf(
  { requesterId, particulars }: RequestState,
  { circumstances, now }: Omit<World, 'roster'>,
  checkerPack: Pack | null = null
): Warning[] {
  const { prescription, dose, route, plannedAt, pack } = particulars;
  return findWarnings(
    { requesterId, prescription, dose, route, plannedAt, packs: [pack, checkerPack] },
    circumstances,
    now
  );
}
