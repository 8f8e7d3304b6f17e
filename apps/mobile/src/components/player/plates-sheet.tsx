import { describeLoading, loadBar, PLATES } from '@workout-plan/core/load/plates'
import { barWeightKg } from '@workout-plan/core/load/weight-steps'
import { LIMITS } from '@workout-plan/core/model/limits'
import { readWeight } from '@workout-plan/core/units/typed-number'
import { formatWeight, shownWeight } from '@workout-plan/core/units/weight'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { NumberField } from '@/components/ui/input'
import { Row } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useChangeTrainingSettings } from '@/hooks/queries/use-training-settings'
import { useGym } from '@/hooks/use-gym'
import { useTheme } from '@/hooks/use-theme'

import type { Unit } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

const TALLEST = 120

const styles = StyleSheet.create({
  sleeve: { height: TALLEST, gap: 2 },
  shaft: { position: 'absolute', left: 0, right: 0, height: 12, borderRadius: RADIUS.sm },
  collar: { marginLeft: 40, width: 10, height: 36, borderRadius: 2 },
  plate: { flexShrink: 1, width: 34, justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.sm },
})

function Sleeve({ plates, unit }: { plates: readonly number[], unit: Unit }): ReactElement {
  const { colors } = useTheme()
  const heightOf = (plate: number): number => TALLEST * (0.25 + 0.75 * Math.sqrt(plate / (PLATES[unit][0] ?? plate)))
  return (
    <Row aria-hidden style={styles.sleeve}>
      <View style={[styles.shaft, { backgroundColor: colors.muted }]} />
      <View style={[styles.collar, { backgroundColor: colors.secondary }]} />
      {plates.map((plate, place) => ({ plate, place })).map(({ plate, place }) => (
        <View key={place} style={[styles.plate, { height: heightOf(plate), backgroundColor: colors.accentFill }]}>
          <Text variant="caption" weight="bold" color="onFill" center maxScale={1} numberOfLines={1}>{plate}</Text>
        </View>
      ))}
    </Row>
  )
}

export function PlatesSheet({ loadKg, onClose }: { loadKg: number | undefined, onClose: () => void }): ReactElement {
  const gym = useGym()
  const { unit } = gym
  const { mutate: changeSettings, isPending } = useChangeTrainingSettings()
  const [text, setText] = useState<string>()
  const typed = text === undefined ? undefined : readWeight(text, unit, LIMITS.barKg, 'Bar weight')
  const barKg = typed?.ok ? typed.value : gym.barKg
  const loading = loadKg ? loadBar(loadKg, { unit, barKg }) : undefined

  function save(): void {
    if (!typed)
      onClose()
    else if (typed.ok)
      changeSettings({ barKg }, { onSuccess: onClose })
  }

  return (
    <Sheet
      title={loadKg ? `Plates for ${formatWeight(loadKg, unit)}` : 'Plates'}
      onClose={onClose}
      actions={<Button label={typed ? 'Save bar weight' : 'Done'} grow busy={isPending} onPress={save} />}
    >
      <Sleeve plates={loading?.perSide ?? []} unit={unit} />
      <Text variant="large" center>{loading ? describeLoading(loading, unit) : 'This set has no weight yet'}</Text>
      <NumberField
        label="Bar weight"
        unit={unit}
        decimal
        maxLength={12}
        placeholder={String(shownWeight(barWeightKg({ unit }), unit))}
        value={text ?? String(shownWeight(barWeightKg(gym), unit))}
        error={typed?.ok === false ? typed.message : undefined}
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Sheet>
  )
}
