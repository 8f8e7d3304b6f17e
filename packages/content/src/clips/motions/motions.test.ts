import { describe, expect, it } from 'vitest'

import { EXERCISE_FACTS } from '../../exercises/facts'
import { BONES } from '../rig/bones'
import { distance, dot, offset } from '../rig/space'
import { sceneFor } from '../scene'
import { MOTIONS } from './all-motions'

const STEPS_A_SECOND = 30
const ON_CABLE_BARS = ['lat-pulldown', 'straight-arm-pulldown', 'triceps-pushdown', 'cable-curl', 'rowing-machine']

const degrees = (a, b) => Math.acos(Math.min(1, Math.max(-1, dot(a, b)))) * 180 / Math.PI
/** How far a bone has swung towards a frame's front from hanging straight down. */
const swing = (frame, bone) => Math.atan2(-dot(bone.up, frame.forward), dot(bone.up, frame.up)) * 180 / Math.PI
const sideOn = ([x, y]) => [x, y, 0]

function lowest(shapes) {
  return Math.min(...shapes.map(({ points }) =>
    points.reduce((least, value, index) => index % 3 === 1 ? Math.min(least, value) : least, Infinity)))
}

function jointsOf({ pelvis, chest, arms, legs }) {
  return [
    pelvis,
    chest,
    ...arms.flatMap(({ shoulder, elbow, wrist }) => [shoulder, elbow, wrist]),
    ...legs.flatMap(({ hip, knee, ankle }) => [hip, knee, ankle]),
  ]
}

function expectWithin(name, values, min, max) {
  expect.soft(Math.min(...values), name).toBeGreaterThanOrEqual(min)
  expect.soft(Math.max(...values), name).toBeLessThanOrEqual(max)
}

it('has one motion for each exercise and no other', () => {
  expect(Object.keys(MOTIONS).sort()).toEqual(EXERCISE_FACTS.map(({ id }) => id).sort())
})

describe.each(EXERCISE_FACTS)('$id', (exercise) => {
  const scene = sceneFor(exercise)
  const holdsBar = ['barbell', 'pullup_bar'].includes(exercise.equipment) || ON_CABLE_BARS.includes(exercise.id)
  const steps = Math.round(scene.seconds * STEPS_A_SECOND)
  const moments = Array.from({ length: steps }, (_, step) => step / steps)
  const bodies = moments.map(scene.bodyAt)
  const arms = bodies.flatMap(body => body.arms)
  const legs = bodies.flatMap(body => body.legs.map(leg => ({ ...leg, pelvis: body.pelvis })))

  it('keeps its bones’ lengths', () => {
    expectWithin('upper arm', arms.map(arm => distance(arm.shoulder.at, arm.elbow.at) - BONES.upperArm), -0.01, 0.01)
    expectWithin('forearm', arms.map(arm => distance(arm.elbow.at, arm.wrist.at) - BONES.forearm), -0.01, 0.01)
    expectWithin('thigh', legs.map(leg => distance(leg.hip.at, leg.knee.at) - BONES.thigh), -0.01, 0.01)
    expectWithin('shin', legs.map(leg => distance(leg.knee.at, leg.ankle.at) - BONES.shin), -0.01, 0.01)
  })

  it('bends no joint further than a person can', () => {
    expectWithin('elbow', arms.map(arm => degrees(arm.shoulder.frame.up, arm.elbow.frame.up)), 0, 158)
    expectWithin('wrist', arms.map(arm => degrees(arm.elbow.frame.up, arm.wrist.frame.up)), 0, 115)
    expectWithin('hip', legs.map(leg => swing(leg.pelvis.frame, leg.hip.frame)), -35, 155)
    expectWithin('knee', legs.map(leg => -swing(leg.hip.frame, leg.knee.frame)), -0.01, 155)
    expectWithin('ankle', legs.map(leg => swing(leg.knee.frame, leg.ankle.frame)), -70, 45)
    expectWithin('spine', bodies.map(body => degrees(body.pelvis.frame.up, body.chest.frame.up)), 0, 65)
  })

  it('reaches every place where it puts a hand or a foot', () => {
    const gaps = [...arms, ...legs].map(({ contact }) => distance(contact.wanted, contact.reached))
    expectWithin('gap', gaps, 0, 1.5)
  })

  it('rests on the floor or its equipment, and sinks into no floor', () => {
    const sampled = [...moments.filter((_, step) => step % 6 === 0), scene.turningPoint]
    const depth = Math.min(...sampled.map(progress => lowest(scene.figureAt(progress))))
    expectWithin('figure', [depth], -2.5, exercise.needs.length > 0 ? Infinity : 1)
    expectWithin('with equipment', sampled.map(progress => lowest(scene.shapesAt(progress))), -2.5, 30)
  })

  it.runIf(holdsBar)('holds the bar level, without its hands sliding', () => {
    const grips = bodies.map(({ arms: [left, right] }) => [left.grip, right.grip])
    expectWithin('slide', grips.map(pair => distance(...pair) - distance(...grips[0])), -0.5, 0.5)
    expectWithin('tilt', grips.map(([left, right]) => distance(sideOn(left), sideOn(right))), 0, 0.5)
  })

  it.runIf(holdsBar)('never passes the bar through its head or legs', () => {
    const clearance = point => bodies.map(body => distance(sideOn(body.arms[1].grip), sideOn(point(body))))
    expectWithin('head', clearance(({ neck }) => offset(neck, [1, 17, 0])), 9.5, Infinity)
    for (const depth of [12, 24, 36]) {
      expectWithin('thigh', clearance(({ legs }) => offset(legs[1].hip, [0, -depth, 0])), 7, Infinity)
      expectWithin('shin', clearance(({ legs }) => offset(legs[1].knee, [0, 12 - depth, 0])), 5, Infinity)
    }
  })

  it.runIf(exercise.needs.length > 0)('shows its equipment', () => {
    expect(scene.shapesAt(0).length).toBeGreaterThan(scene.figureAt(0).length)
  })

  it('moves, with no jump between frames or at the loop’s seam', () => {
    const frames = bodies.map(jointsOf)
    const moves = frames.flatMap((joints, step) =>
      joints.map((joint, index) => [joint, frames[(step + 1) % steps][index]]))
    expectWithin('travel', moves.map(([from, to]) => distance(from.at, to.at)), 0, 28)
    expectWithin('turn', moves.map(([from, to]) => degrees(from.frame.forward, to.frame.forward)), 0, 42)

    const fromStart = joints => Math.max(...joints.map((joint, index) => distance(joint.at, frames[0][index].at)))
    expect(fromStart(jointsOf(scene.bodyAt(1 - 1e-6)))).toBeLessThan(0.05)
    expect(Math.max(...frames.map(fromStart))).toBeGreaterThan(5)
  })
})
