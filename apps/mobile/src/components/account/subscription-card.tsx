import { useNavigation } from '@react-navigation/native'
import { useStore } from 'zustand'

import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Divider, Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useBillingCall, useSubscription } from '@/hooks/use-subscription'
import { longDate } from '@/lib/date-wording'
import { showMessage } from '@/lib/toast'
import { askToConfirm } from '@/stores/dialog-store'
import { profileStore } from '@/stores/profile-store'

import type { ReactElement } from 'react'

const BADGES = {
  free: { label: 'Free', tone: 'neutral' },
  trial: { label: 'Premium trial', tone: 'accent' },
  premium: { label: 'Premium', tone: 'success' },
} as const

function statusOf({ tier, needsCheck, purchase, trialEndsAt }: ReturnType<typeof useSubscription>): [string, string] {
  if (needsCheck)
    return ['Premium needs a connection', 'It is checked every three days. Go online and it returns; nothing is lost.']
  if (tier === 'premium' && purchase) {
    const until = `Premium until ${longDate(purchase.expiresAt)}`
    return [until, purchase.cancelled ? 'Cancelled. After that date you are on the free tier.' : 'Cancel at any time.']
  }
  if (tier === 'trial' && trialEndsAt)
    return [`Trial ends ${longDate(trialEndsAt)}`, 'Then you move to the free tier. Nothing is charged or deleted.']
  const ended = purchase ? `Premium ended ${longDate(purchase.expiresAt)}` : 'Your trial has ended'
  return [ended, 'All your data is kept, and opens again with Premium.']
}

function CancelButton({ expiresAt }: { expiresAt: string }): ReactElement {
  const billingCall = useBillingCall()
  async function cancel(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Cancel your subscription?',
      message: `You keep Premium until ${longDate(expiresAt)}. Nothing is deleted when it ends.`,
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      danger: true,
    })
    if (confirmed)
      billingCall.mutate(billing => billing.cancel(), { onSuccess: () => showMessage('Subscription cancelled') })
  }
  return <Button label="Cancel subscription" variant="secondary" busy={billingCall.isPending} onPress={cancel} />
}

export function SubscriptionCard(): ReactElement {
  const navigation = useNavigation()
  const email = useStore(profileStore, state => state.profile?.email ?? '')
  const subscription = useSubscription()
  const { tier, needsCheck, purchase } = subscription
  const [status, detail] = statusOf(subscription)
  const upgradeLabel = tier === 'premium' ? 'Subscribe again' : 'Upgrade'
  return (
    <Card>
      <Row gap="md">
        <Card fill="input" style={{ borderRadius: RADIUS.pill }}>
          <Icon name="person" size={24} color="secondary" />
        </Card>
        <Stack gap="xs" grow>
          <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">{email}</Text>
          <Row><Badge {...BADGES[tier]} /></Row>
        </Stack>
      </Row>
      <Divider />
      <Stack gap="none">
        <Text weight="medium">{status}</Text>
        <Text variant="small" color="secondary">{detail}</Text>
      </Stack>
      {tier === 'premium' && purchase && !purchase.cancelled
        ? <CancelButton expiresAt={purchase.expiresAt} />
        : <Button label={needsCheck ? 'Check now' : upgradeLabel} onPress={() => navigation.navigate('Paywall')} />}
    </Card>
  )
}
