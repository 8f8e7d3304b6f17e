import { guideSample, METHOD_GUIDES } from '@workout-plan/core/methods/guides'
import { isIntervalMethod } from '@workout-plan/core/methods/presets'
import { METHOD_LABELS } from '@workout-plan/core/model/labels'
import { METHODS } from '@workout-plan/core/model/vocabulary'

import { RhythmStrip } from '@/components/methods/rhythm-strip'
import { TierTable } from '@/components/methods/tier-table'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'

import type { ScreenProps } from '@/navigation/routes'
import type { ReactElement } from 'react'

export function MethodGuideScreen({ route, navigation }: ScreenProps<'MethodGuide'>): ReactElement {
  const method = METHODS.find(known => known === route.params.method) ?? 'classic'
  const guide = METHOD_GUIDES[method]
  const sample = guideSample(method)
  const quickStart = isIntervalMethod(method) && (
    <Button
      icon="timer-outline"
      label={`Set up a ${METHOD_LABELS[method]} timer`}
      onPress={() => navigation.navigate('QuickTimer', { method })}
    />
  )
  return (
    <Screen key={method} back title={METHOD_LABELS[method]} footer={quickStart}>
      <Card>
        <Text variant="large">{guide.tagline}</Text>
        <RhythmStrip items={sample} height={72} />
        <Text variant="small" color="secondary">{`${guide.rhythm}. Bars are work, gaps are rest.`}</Text>
      </Card>
      <SectionTitle title="What it is" />
      <Text>{guide.what}</Text>
      {method === 'hatfield' && <Card><TierTable items={sample} /></Card>}
      <SectionTitle title="Who it suits" />
      <Text>{guide.suits}</Text>
      <SectionTitle title="How hard to go" />
      <Text>{guide.effort}</Text>
      <SectionTitle title="Other methods" />
      <Row wrap style={{ rowGap: 0 }}>
        {METHODS.filter(other => other !== method).map(other => (
          <Chip
            key={other}
            role="button"
            label={METHOD_LABELS[other]}
            onPress={() => navigation.setParams({ method: other })}
          />
        ))}
      </Row>
    </Screen>
  )
}
