import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'

import { PlanEditor } from '@/components/editor/plan-editor'
import { PlanMissing } from '@/components/own-plans/plan-missing'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { useLibrary } from '@/hooks/queries/use-library'
import { useAccess } from '@/hooks/use-access'
import { useEditSource } from '@/hooks/use-edit-source'
import { draftKey } from '@/stores/drafts-store'

import type { ScreenProps } from '@/navigation/routes'
import type { ReactElement } from 'react'

/** Access is checked here, for every way in. Once the editor is open, only Save checks again. */
export function PlanEditorScreen({ route, navigation }: ScreenProps<'PlanEditor'>): ReactElement {
  const key = draftKey(route.params ?? {})
  const source = useEditSource(route.params ?? {})
  const library = useLibrary()
  const { allows } = useAccess()
  const [admittedKey, setAdmittedKey] = useState<string>()
  const offeredKeyRef = useRef<string>(undefined)

  const isAdmitted = admittedKey === key
  if (!isAdmitted && source && allows(source.wish))
    setAdmittedKey(key)
  const refused = !isAdmitted && source ? source.wish.to : undefined

  useFocusEffect(useCallback(() => {
    if (!refused)
      return
    if (offeredKeyRef.current === key)
      navigation.goBack()
    else
      navigation.navigate('Paywall', { reason: refused })
    offeredKeyRef.current = key
  }, [refused, key, navigation]))

  if (source === null)
    return <PlanMissing />
  if (!source || !library || !isAdmitted)
    return <Screen back><Skeleton heights={[40, 36, 96, 132, 132]} /></Screen>
  return <PlanEditor key={key} source={source} library={library} />
}
