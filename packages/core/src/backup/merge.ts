import { followEdit } from '../plan/active-plan'

import type { TrainingSettings } from '../account/schema'
import type { ActivePlan, UserPlan } from '../plan/schema'
import type { Backup } from './schema'

/** All that a backup holds, or a part of it. Deleted records are included. */
export type UserData = Omit<Backup, 'format' | 'createdAt'>

export interface Merge {
  /** What the device must write. */
  changes: UserData
  /** What the backup holds and the user has since deleted, ready to be written if they want it back. */
  revivable: UserData
}

interface Stamped {
  updatedAt: string
  deletedAt?: string
}

function changedMs({ updatedAt, deletedAt }: Stamped): number {
  return Math.max(Date.parse(updatedAt), deletedAt === undefined ? 0 : Date.parse(deletedAt))
}

/** In a tie a deletion wins, and otherwise what is already there. */
function later<Item extends Stamped>(held: Item | undefined, offered: Item): Item {
  if (!held)
    return offered
  const lead = changedMs(offered) - changedMs(held)
  return lead > 0 || (lead === 0 && offered.deletedAt !== undefined && held.deletedAt === undefined) ? offered : held
}

function latestByKey<Item extends Stamped>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item> {
  const latest = new Map<string, Item>()
  for (const item of items)
    latest.set(keyOf(item), later(latest.get(keyOf(item)), item))
  return latest
}

/** Stamped after the deletion even on a slow clock, so that the next merge keeps it. */
function revived<Item extends Stamped>(stored: Item, winner: Stamped, nowMs: number): Item | undefined {
  return stored.deletedAt === undefined && winner.deletedAt !== undefined
    ? { ...stored, updatedAt: new Date(Math.max(nowMs, changedMs(winner) + 1)).toISOString() }
    : undefined
}

function mergeList<Item extends Stamped>(
  local: readonly Item[],
  stored: readonly Item[],
  keyOf: (item: Item) => string,
  nowMs: number,
): Record<keyof Merge, Item[]> {
  const held = latestByKey(local, keyOf)
  const merge: Record<keyof Merge, Item[]> = { changes: [], revivable: [] }
  for (const [key, item] of latestByKey(stored, keyOf)) {
    const winner = later(held.get(key), item)
    const revival = revived(item, winner, nowMs)
    if (winner !== held.get(key))
      merge.changes.push(winner)
    if (revival)
      merge.revivable.push(revival)
  }
  return merge
}

/** Field by field, so that choosing equipment after a reinstall does not cost the user their notes. */
function mergeSettings(local?: TrainingSettings, stored?: TrainingSettings): TrainingSettings | undefined {
  if (!local || !stored)
    return stored
  const storedIsNewer = changedMs(stored) > changedMs(local)
  const [older, newer] = storedIsNewer ? [local, stored] : [stored, local]
  const merged = {
    gear: newer.gear ?? older.gear,
    barKg: newer.barKg ?? older.barKg,
    exerciseNotes: { ...older.exerciseNotes, ...newer.exerciseNotes },
    updatedAt: newer.updatedAt,
  }
  const addsToLocal = merged.gear !== local.gear
    || merged.barKg !== local.barKg
    || Object.keys(merged.exerciseNotes).length > Object.keys(local.exerciseNotes).length
  return storedIsNewer || addsToLocal ? merged : undefined
}

/** The place in an own plan may come from one side and the plan's last edit or deletion from the other. */
function inStepWith(plans: readonly UserPlan[], active: ActivePlan): ActivePlan {
  const plan = latestByKey(plans, ({ id }) => id).get(active.snapshot.id)
  if (active.source !== 'own' || active.deletedAt !== undefined || !plan)
    return active
  if (plan.deletedAt !== undefined)
    return { ...active, deletedAt: plan.deletedAt }
  return changedMs(plan) > changedMs(active.snapshot)
    ? { ...followEdit(active, plan), updatedAt: later<Stamped>(active, plan).updatedAt }
    : active
}

function mergeActivePlan(
  local: ActivePlan | undefined,
  stored: ActivePlan | undefined,
  plans: Record<keyof Merge, UserPlan[]>,
  nowMs: number,
): Partial<Record<keyof Merge, ActivePlan>> {
  const latest = stored ? later(local, stored) : local
  const winner = latest && inStepWith(plans.changes, latest)
  const revival = winner && stored && revived(stored, winner, nowMs)
  return {
    changes: winner === local ? undefined : winner,
    revivable: revival && inStepWith([...plans.changes, ...plans.revivable], revival),
  }
}

/** By id, body entries by date, the later change or deletion winning. Merging the same backup again changes nothing. */
export function mergeBackup(local: UserData, stored: UserData, nowMs: number): Merge {
  const plans = mergeList(local.plans, stored.plans, plan => plan.id, nowMs)
  const ownExercises = mergeList(local.ownExercises, stored.ownExercises, exercise => exercise.id, nowMs)
  const favourites = mergeList(local.favourites, stored.favourites, favourite => favourite.planId, nowMs)
  const logs = mergeList(local.logs, stored.logs, log => log.id, nowMs)
  const bodyEntries = mergeList(local.bodyEntries, stored.bodyEntries, entry => entry.date, nowMs)
  const allPlans = { ...plans, changes: [...local.plans, ...plans.changes] }
  const activePlan = mergeActivePlan(local.activePlan, stored.activePlan, allPlans, nowMs)
  const part = (name: keyof Merge): UserData => ({
    plans: plans[name],
    ownExercises: ownExercises[name],
    favourites: favourites[name],
    logs: logs[name],
    bodyEntries: bodyEntries[name],
    activePlan: activePlan[name],
  })
  return {
    changes: { ...part('changes'), settings: mergeSettings(local.settings, stored.settings) },
    revivable: part('revivable'),
  }
}
