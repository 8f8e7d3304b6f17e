import { COOL_DOWN_SEC, HIIT_PRESETS, TABATA } from '@workout-plan/core/methods/presets'
import { quickFieldLabel, warmUpSecOf } from '@workout-plan/core/methods/quick-start'
import { countOf } from '@workout-plan/core/model/labels'
import { formatDuration } from '@workout-plan/core/units/duration'

import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { NumberField } from '@/components/ui/input'
import { Row } from '@/components/ui/layout'
import { SwitchRow } from '@/components/ui/list-row'
import { SectionTitle } from '@/components/ui/section-title'
import { SPACE } from '@/config/tokens'

import type { QuickForm } from '@/hooks/use-quick-start'
import type { IntervalMethod } from '@workout-plan/core/methods/presets'
import type { QuickField, QuickStart } from '@workout-plan/core/methods/quick-start'
import type { ReactElement } from 'react'

const FIELDS: readonly QuickField[] = ['workSec', 'restSec', 'rounds', 'blocks', 'blockRestSec']
const PRESETS: Record<IntervalMethod, { name: string, values: Partial<Pick<QuickStart, QuickField>> }[]> = {
  tabata: [1, 2, 4].map(blocks => ({ name: countOf(blocks, 'block'), values: { ...TABATA, blocks } })),
  hiit: HIIT_PRESETS.map(({ name, workSec, restSec, rounds }) => ({ name, values: { workSec, restSec, rounds } })),
}

export function QuickTiming({ form }: { form: QuickForm }): ReactElement {
  const { quick, change } = form
  return (
    <>
      <SectionTitle title="Timing" />
      <Row role="radiogroup" aria-label="Presets" wrap style={{ rowGap: 0 }}>
        {PRESETS[quick.method].map(({ name, values }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={FIELDS.every(field => (values[field] ?? quick[field]) === quick[field])}
            onPress={() => change(values)}
          />
        ))}
      </Row>
      <Card style={{ gap: SPACE.sm }}>
        {FIELDS.filter(field => field !== 'blockRestSec' || quick.blocks > 1).map(field => (
          <NumberField
            key={field}
            label={quickFieldLabel(field)}
            unit={field.endsWith('Sec') ? 's' : undefined}
            value={form.texts[field] ?? `${quick[field]}`}
            error={form.errors[field]}
            onChangeText={text => form.type(field, text)}
          />
        ))}
      </Card>
      <Card style={{ gap: 0, paddingVertical: SPACE.xs }}>
        <SwitchRow
          label="Warm-up"
          hint={`${formatDuration(warmUpSecOf(quick))} of easy drills first`}
          value={quick.warmUp}
          onChange={warmUp => change({ warmUp })}
        />
        <SwitchRow
          label="Cool-down"
          hint={`${formatDuration(COOL_DOWN_SEC)} of marching and stretching`}
          value={quick.coolDown}
          onChange={coolDown => change({ coolDown })}
        />
      </Card>
    </>
  )
}
