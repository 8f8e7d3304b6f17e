import { gearInBrief } from '@workout-plan/core/finder/wording'
import { countOf, LEVEL_LABELS, METHOD_LABELS } from '@workout-plan/core/model/labels'

import { Icon } from '@/components/ui/icon'
import { Divider } from '@/components/ui/layout'
import { shared } from '@/components/ui/shared-style'
import { useAccess } from '@/hooks/use-access'
import { useOpenPlan } from '@/hooks/use-open-plan'
import { useTheme } from '@/hooks/use-theme'

import { AccessBadge, accessWord, LevelBadge } from './plan-badges'
import { PlanCard } from './plan-card'
import { Verdict } from './verdict'

import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ReactElement } from 'react'

const NONE: readonly string[] = []

export function factsOf(plan: PlanSummary): string[] {
  return [METHOD_LABELS[plan.method], countOf(plan.daysPerWeek, 'day'), `${plan.minutes} min`, gearInBrief(plan.gear)]
}

interface CatalogueCardProps {
  plan: PlanSummary
  reasons?: readonly string[]
  caveats?: readonly string[]
  highlighted?: boolean
  /** Makes the card a checkbox, in place of opening the plan. */
  choice?: { chosen: boolean, onToggle: () => void }
}

export function CatalogueCard(props: CatalogueCardProps): ReactElement {
  const { plan, reasons = NONE, caveats = NONE, highlighted, choice } = props
  const { colors } = useTheme()
  const { tier, allows } = useAccess()
  const open = useOpenPlan()
  const checkbox = allows({ to: 'useExpertPlan', plan }) ? choice : undefined
  const outlined = checkbox ? checkbox.chosen : highlighted
  const hasVerdict = reasons.length + caveats.length > 0
  return (
    <PlanCard
      testID="plan-card"
      title={plan.title}
      description={plan.description}
      facts={factsOf(plan)}
      spoken={[LEVEL_LABELS[plan.level], accessWord(plan.isFree, tier) ?? [], reasons, caveats].flat()}
      pill={<LevelBadge level={plan.level} />}
      mark={checkbox
        ? <Icon name={checkbox.chosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} color="accent" />
        : <AccessBadge isFree={plan.isFree} tier={tier} />}
      role={checkbox ? 'checkbox' : 'button'}
      aria-checked={checkbox?.chosen}
      onPress={checkbox?.onToggle ?? (() => open(plan))}
      style={shared({ padding: 14, borderWidth: 2, borderColor: outlined ? colors.accentFill : colors.card })}
    >
      {hasVerdict && <Divider />}
      {hasVerdict && <Verdict reasons={reasons} caveats={caveats} />}
    </PlanCard>
  )
}
