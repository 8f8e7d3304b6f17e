import { useEffect, useState } from 'react'

import { OFFLINE_MESSAGE } from '@/api/errors'
import { OfferChoice, priceOf } from '@/components/account/offer-choice'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { useBillingCall, useOffers, useSubscription } from '@/hooks/use-subscription'
import { showError, showMessage } from '@/lib/toast'
import { currentStanding } from '@/stores/entitlement-store'

import type { ScreenProps } from '@/navigation/routes'
import type { Wish } from '@workout-plan/core/entitlement/access'
import type { Offer } from '@workout-plan/core/entitlement/offers'
import type { Purchase } from '@workout-plan/core/entitlement/tier'
import type { ReactElement } from 'react'

const REASONS = new Map<Wish['to'] | undefined, string>([
  ['useExpertPlan', 'This plan is part of Premium.'],
  ['createPlan', 'The free tier holds one plan of your own.'],
  ['useOwnPlan', 'This plan is kept for you. The free tier runs and edits only the own plan that you saved last.'],
  ['copyPlan', 'Adjusting a catalogue plan is part of Premium.'],
  ['favourite', 'Favourites are part of Premium.'],
  ['analyse', 'Analysis is part of Premium.'],
  ['backUp', 'Backup and restore are part of Premium.'],
  ['changeLog', 'Changing a saved workout is part of Premium.'],
])

const BENEFITS = [
  'Every plan in the catalogue',
  'Unlimited plans of your own',
  'Adjust any plan, and keep favourites',
  'Training and body analysis',
  'Backup and restore',
  'Cancel at any time',
]

function Offers({ reason, onDone }: { reason: string, onDone: () => void }): ReactElement {
  const offers = useOffers()
  const buying = useBillingCall()
  const restoring = useBillingCall()
  const [picked, setPicked] = useState<Offer>()
  const chosen = picked ?? offers.data?.at(-1)
  const busy = buying.isPending || restoring.isPending

  function afterPurchase(purchase: Purchase | undefined): void {
    showMessage(purchase ? 'Welcome to Premium' : 'Purchase cancelled. Nothing was charged.')
    if (purchase)
      onDone()
  }

  function afterRestore(purchase: Purchase | undefined): void {
    if (!purchase || currentStanding().tier !== 'premium')
      return showError(purchase ? 'Your subscription has expired' : 'No purchase was found for this account')
    showMessage('Premium is restored')
    onDone()
  }

  const footer = chosen && (
    <>
      <Button
        label={`Subscribe for ${priceOf(chosen)}`}
        busy={buying.isPending}
        disabled={busy}
        onPress={() => buying.mutate(billing => billing.purchase(chosen.productId), { onSuccess: afterPurchase })}
      />
      <Text variant="caption" color="secondary" center maxScale={1.3}>No money is charged in this version.</Text>
    </>
  )
  return (
    <Screen title="Go Premium" back footer={footer}>
      <Text color="secondary">{reason}</Text>
      <Card>
        {BENEFITS.map(benefit => (
          <Row key={benefit} gap="md">
            <Icon name="checkmark-circle" color="success" />
            <Text>{benefit}</Text>
          </Row>
        ))}
      </Card>
      {offers.data && chosen && <OfferChoice offers={offers.data} chosen={chosen} onChoose={setPicked} />}
      {offers.isPending && <Skeleton heights={[76, 76]} />}
      {offers.isError && (
        <EmptyState
          icon="cloud-offline-outline"
          title={OFFLINE_MESSAGE}
          action={{ label: 'Try again', onPress: () => void offers.refetch() }}
        />
      )}
      <Button
        label="Restore purchases"
        variant="link"
        busy={restoring.isPending}
        disabled={busy}
        onPress={() => restoring.mutate(billing => billing.restore(), { onSuccess: afterRestore })}
      />
    </Screen>
  )
}

/** Someone whose access is only unconfirmed needs a connection, and must not be sold it again. */
function ConnectionNeeded(): ReactElement {
  const checking = useBillingCall()
  return (
    <Screen title="Premium" back>
      <EmptyState
        icon="cloud-offline-outline"
        title="A connection is needed"
        hint="Premium is checked every three days. Go online and it returns, with all your data as you left it."
      />
      <Button
        label="Check now"
        busy={checking.isPending}
        onPress={() => checking.mutate(billing => billing.getEntitlement())}
      />
    </Screen>
  )
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { tier, needsCheck } = useSubscription()
  const [openedStale] = useState(needsCheck)
  const isConfirmed = openedStale && tier !== 'free'
  useEffect(() => {
    if (isConfirmed)
      navigation.goBack()
  }, [isConfirmed, navigation])
  if (needsCheck || isConfirmed)
    return <ConnectionNeeded />
  const reason = REASONS.get(route.params?.reason) ?? 'Everything in Workout Plan, without limits.'
  return <Offers reason={reason} onDone={navigation.goBack} />
}
