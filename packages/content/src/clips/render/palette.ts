export type Colour = readonly [number, number, number]

/** `soft` surfaces melt into one another where they meet, which hides the figure's joints. */
export const MATERIALS = {
  skin: { colour: [236, 238, 244], gloss: 0.1, soft: true },
  shorts: { colour: [122, 129, 148], gloss: 0.04, soft: true },
  hair: { colour: [104, 110, 126], gloss: 0.08, soft: false },
  shoe: { colour: [168, 175, 192], gloss: 0.1, soft: false },
  steel: { colour: [205, 210, 222], gloss: 0.5, soft: false },
  frame: { colour: [122, 128, 144], gloss: 0.2, soft: false },
  iron: { colour: [112, 118, 134], gloss: 0.3, soft: false },
  pad: { colour: [22, 23, 28], gloss: 0.16, soft: false },
  mat: { colour: [92, 98, 114], gloss: 0, soft: false },
  wall: { colour: [112, 118, 136], gloss: 0, soft: false },
  band: { colour: [245, 158, 11], gloss: 0.15, soft: false },
} as const satisfies Record<string, { colour: Colour, gloss: number, soft: boolean }>

export type Material = keyof typeof MATERIALS

export const MUSCLE_TINT: Colour = [56, 128, 255]
export const BACKDROP = { wall: [42, 45, 54], floor: [63, 67, 79] } as const
