import { formatDate } from '@turboprop/domain';
import type { Entitlement } from '../../services/entitlement.ts';
import { PLANS } from '../../services/subscription-plans.ts';
import type { Tone } from '../../theme/theme.ts';

/** The subscription badge, and a sentence that explains it. */
export function describeEntitlement(entitlement: Entitlement): {
  badge: string;
  detail: string;
  tone: Tone;
} {
  const { active, inTrial, lapse, productId, expiresAt, trialAvailable } = entitlement;
  const until = expiresAt && formatDate(expiresAt);
  if (inTrial)
    return { badge: 'Free trial', detail: `Every tool is open until ${until}.`, tone: 'good' };
  if (active) {
    const plan = PLANS.find((candidate) => candidate.productId === productId);
    return {
      badge: 'Subscribed',
      detail: `${plan?.title ?? 'Your'} plan, until ${until}.`,
      tone: 'good',
    };
  }
  if (lapse === 'offline') {
    const detail =
      'The app has not reached your account for 72 hours. Connect once, signed in, to open the tools again.';
    return { badge: 'Connect to unlock', detail, tone: 'caution' };
  }
  if (lapse === 'expired') {
    return {
      badge: 'Subscription ended',
      detail: `Your access ended on ${until}.`,
      tone: 'caution',
    };
  }
  const badge = trialAvailable ? 'Free trial available' : 'Not subscribed';
  return {
    badge,
    detail: 'Aircraft, the converter and saved reports are always free.',
    tone: 'accent',
  };
}
