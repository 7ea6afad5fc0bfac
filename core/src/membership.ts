import type { Membership } from './contract/people';
import { Refusal } from './refusal';

/** Throws if the team would be left without a coordinator who can sign in. */
export function keepACoordinator(members: Membership[], leaving: Membership): void {
  const remains = members.some(
    ({ userId, role, account }) =>
      userId !== leaving.userId && role === 'coordinator' && account === 'active'
  );
  if (leaving.role === 'coordinator' && !remains) throw new Refusal('last_coordinator');
}

/** Throws for an order that was made from an older list of members. */
export function requireEveryMember(members: Membership[], order: string[]): void {
  if (order.length !== members.length || members.some(({ userId }) => !order.includes(userId)))
    throw new Refusal('order_outdated');
}
