import { formatPrice, monthlyPriceMinor, savingPct } from '@workout-plan/core/entitlement/offers'

import { ChoiceCard } from '@/components/ui/choice-card'
import { Stack } from '@/components/ui/layout'

import type { Offer } from '@workout-plan/core/entitlement/offers'
import type { ReactElement } from 'react'

export function priceOf({ priceMinor, currency, period }: Offer): string {
  return `${formatPrice(priceMinor, currency)} a ${period}`
}

interface OfferChoiceProps {
  offers: readonly Offer[]
  chosen: Offer
  onChoose: (offer: Offer) => void
}

export function OfferChoice({ offers, chosen, onChoose }: OfferChoiceProps): ReactElement {
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Subscription">
      {offers.map((offer) => {
        const saving = savingPct(offer, offers)
        const name = offer.period === 'year' ? 'Yearly' : 'Monthly'
        const monthly = priceOf({ ...offer, period: 'month', priceMinor: monthlyPriceMinor(offer) })
        return (
          <ChoiceCard
            key={offer.productId}
            label={saving > 0 ? `${name} · save ${saving}%` : name}
            hint={offer.period === 'month' ? monthly : `${priceOf(offer)} (${monthly})`}
            selected={offer === chosen}
            onPress={() => onChoose(offer)}
          />
        )
      })}
    </Stack>
  )
}
