import type { Unit } from '../model/vocabulary'

const KG_PER_LB = 0.45359237

export function toKg(value: number, unit: Unit): number {
  return unit === 'lb' ? value * KG_PER_LB : value
}

export function fromKg(kg: number, unit: Unit): number {
  return unit === 'lb' ? kg / KG_PER_LB : kg
}

/** A weight typed in this unit shows as typed; one converted from the other unit gets one decimal. */
export function shownWeight(kg: number, unit: Unit): number {
  const value = fromKg(kg, unit)
  const asTyped = Math.round(value * 100) / 100
  return Math.abs(value - asTyped) < 1e-6 ? asTyped : Math.round(value * 10) / 10
}

export function formatNumber(value: number): string {
  return String(value).replace(/^\d+/, whole => whole.replace(/\B(?=(?:\d{3})+$)/g, ','))
}

export function formatWeight(kg: number, unit: Unit): string {
  return `${formatNumber(shownWeight(kg, unit))} ${unit}`
}
