import type { PlanId } from '@lamplit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Choices } from '../../components/common/Choices';
import { Failure } from '../../components/common/Failure';
import { Intro } from '../../components/common/Intro';
import { Spinner } from '../../components/common/Spinner';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { Lamp } from '../../components/lamp/Lamp';
import { CauseCard } from '../../components/settings/CauseCard';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useLocale';
import { useRoomy } from '../../hooks/useRoomy';
import { useSetupStep } from '../../hooks/useSetupStep';
import { useSaved, useStores } from '../../hooks/useStores';
import { useCheckout, useEntitlementCheck, useOffer } from '../../hooks/useSubscription';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { account } = useStores();
  const { inSetup } = useSetupStep();
  const roomy = useRoomy();
  const check = useEntitlementCheck();
  const offer = useOffer();
  const checkout = useCheckout();
  const signOut = useAction(() => account.signOut({ removeLocks: false }));
  const { status = 'none', planId, endsAt } = useSaved((saved) => saved.entitlement) ?? {};
  const [picked, setPicked] = useState<PlanId>();
  const title = t('subscription.title');

  if (check.isFetching || !offer.data) {
    const waiting = check.isFetching || offer.isFetching;
    return (
      <StepScreen title={title}>
        {waiting ? (
          <Spinner label={t('subscription.checking')} />
        ) : (
          <Failure
            error={offer.error}
            onRetry={() => void Promise.all([offer.refetch(), check.refetch()])}
          />
        )}
      </StepScreen>
    );
  }

  const { plans, currency, trialDays } = offer.data;
  const plan = picked ?? planId ?? 'yearly';
  const isNew = status === 'none';
  const running = status === 'trial' || status === 'active';
  const options = plans.map(({ id, priceCents }) => ({
    value: id,
    label: t(`subscription.${id}`),
    hint: t(`subscription.${id}Price`, { price: format.money(priceCents, currency) }),
  }));
  const footer = !running && (
    <>
      <Submit
        of={checkout}
        label={t(isNew ? 'subscription.startTrial' : 'subscription.renew')}
        onPress={() => checkout.run(plan)}
      />
      <Button
        kind="link"
        size="small"
        label={t('subscription.restore')}
        onPress={() => checkout.run(null)}
      />
    </>
  );

  return (
    <StepScreen title={title} footer={footer}>
      <Intro
        title={
          isNew
            ? t('subscription.trialOffer', { count: trialDays })
            : t(`subscription.status.${status}`)
        }
        hint={
          endsAt && status !== 'expired'
            ? t('subscription.until', { date: format.date(endsAt) })
            : undefined
        }
      >
        {roomy && <Lamp brightness={status === 'expired' ? 0.1 : 1} size={120} />}
      </Intro>
      <Choices
        label={t('subscription.plan')}
        options={options}
        value={plan}
        onChange={setPicked}
        disabled={running}
      />
      <CauseCard cause={null} />
      {inSetup && (
        <Submit
          of={signOut}
          kind="link"
          size="small"
          label={t('dashboard.signOut')}
          onPress={signOut.run}
        />
      )}
    </StepScreen>
  );
}
