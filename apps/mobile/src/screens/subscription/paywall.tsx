import { formatDate, ok, type Result } from '@turboprop/domain';
import { useCallback, useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Toggle } from '../../components/choice.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Icon, type IconName } from '../../components/icon.tsx';
import { Grow, Row, Section, Stack } from '../../components/layout.tsx';
import { Fold, ListRow } from '../../components/list-row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting } from '../../components/states.tsx';
import { showToast } from '../../components/toast.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { LockedTool } from '../../navigation/routes.ts';
import type { Entitlement } from '../../services/entitlement.ts';
import { TRIAL_DAYS, TRIAL_ID, type SubscriptionPlan } from '../../services/subscription-plans.ts';
import { useAppSelector } from '../../store/store.ts';
import { usePalette } from '../../theme/theme.ts';
import { describeEntitlement } from './describe-entitlement.ts';

const INCLUDED: [IconName, string, string][] = [
  [
    'chart-timeline-variant',
    'Plan Flight',
    'The best cruise altitude, why it wins, and a full flight report.',
  ],
  ['calculator-variant-outline', 'Every calculator', 'Takeoff to landing, each with its working.'],
  ['scale-balance', 'Weight and balance', 'Tap a seat, see the envelope, and fix a bad load.'],
  ['compass-outline', 'Flight tools', 'Altitudes, airspeeds, wind, gradients and fuel.'],
];

function Offer({ tool, entitlement }: { tool?: LockedTool; entitlement: Entitlement }) {
  const { subscription, checkEntitlement, syncNow } = useAccount();
  const confirm = useConfirm();
  const { accent } = usePalette();
  const plans = useAsync(
    useCallback(async () => ok(await subscription.listPlans()), [subscription]),
  );
  const { busy, error, run } = useTask();
  const [declining, setDeclining] = useState(false);
  const { badge, detail, tone } = describeEntitlement(entitlement);

  async function change(
    action: (synced: Result<void>) => Promise<Result<Entitlement>>,
    done: (now: Entitlement) => string,
  ) {
    if (busy) return;
    const result = await run(async () => {
      // A sync fetches the account's receipts, and renews the 72 hours of offline use.
      const synced = await syncNow();
      subscription.simulateRefusal(declining);
      return synced.success || entitlement.lapse !== 'offline' ? action(synced) : synced;
    });
    await checkEntitlement();
    if (result.success) showToast(done(result.data));
  }

  async function buy({ productId, title, priceUsd }: SubscriptionPlan) {
    if (busy) return;
    const { active, expiresAt } = entitlement;
    const start = active ? `It starts when your access ends, on ${formatDate(expiresAt!)}. ` : '';
    const sure = await confirm({
      title: `${title} plan for $${priceUsd.toFixed(2)}?`,
      message: `${start}Purchases are simulated, so nothing is charged.`,
      confirmLabel: 'Subscribe',
    });
    if (sure)
      await change(
        () => subscription.purchase(productId),
        () => 'You are subscribed',
      );
  }

  const startTrial = () =>
    change(
      () => subscription.purchase(TRIAL_ID),
      () => 'Your trial has started',
    );
  // Only the account can say that it has no purchase.
  const restore = () =>
    change(
      async (synced) => (synced.success ? subscription.restore() : synced),
      (found) => `Found: ${describeEntitlement(found).detail}`,
    );
  return (
    <Screen
      footer={
        (error || entitlement.trialAvailable) && (
          <>
            {error && <FailureBanner error={error} />}
            {entitlement.trialAvailable && (
              <Action
                kind="primary"
                label={`Start ${TRIAL_DAYS}-day free trial`}
                busy={busy}
                onPress={startTrial}
              />
            )}
          </>
        )
      }
    >
      {tool && (
        <Stack gap="xs">
          <Row gap="sm">
            <Icon name="lock-outline" color={accent} size={26} />
            <Grow>
              <Words size="title" role="heading" aria-level={2}>
                {`Unlock ${tool.title}`}
              </Words>
            </Grow>
          </Row>
          <Words tone="note">{tool.description}</Words>
        </Stack>
      )}
      {!entitlement.trialAvailable && <Banner tone={tone} message={badge} detail={detail} />}
      <Section label="Subscription plans" flush>
        <Awaiting state={plans}>
          {(list) =>
            list.map((plan) => (
              <ListRow
                key={plan.productId}
                title={plan.title}
                detail={`$${(plan.priceUsd / plan.months).toFixed(2)} a month`}
                trailing={
                  <Words size="heading" tone="accent">{`$${plan.priceUsd.toFixed(2)}`}</Words>
                }
                onPress={() => buy(plan)}
              />
            ))
          }
        </Awaiting>
      </Section>
      <Words size="small">Purchases are simulated. Nothing is charged.</Words>
      <Section label="Included">
        {INCLUDED.map(([icon, title, what]) => (
          <Row key={title}>
            <Icon name={icon} color={accent} size={24} />
            <Grow>
              <Words size="strong">{title}</Words>
              <Words size="small">{what}</Words>
            </Grow>
          </Row>
        ))}
      </Section>
      <Action label="Restore purchases" onPress={restore} />
      <Fold title="Simulated store" detail="See how a refusal and an expiry look">
        <Toggle label="Decline purchases" value={declining} onChange={setDeclining} />
        <Action
          kind="danger"
          label="End my access now"
          disabled={!entitlement.active}
          onPress={() => change(subscription.simulateExpiry, () => 'Your access has ended')}
        />
      </Fold>
    </Screen>
  );
}

export function Paywall({ tool }: { tool?: LockedTool }) {
  const { checkEntitlement } = useAccount();
  const result = useAppSelector((state) => state.status.entitlement);
  if (result?.success) return <Offer tool={tool} entitlement={result.data} />;
  return (
    <Screen>{result && <FailureBanner error={result.error} onRetry={checkEntitlement} />}</Screen>
  );
}

export const SubscriptionScreen = () => <Paywall />;
