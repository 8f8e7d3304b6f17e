export const WIDTH = 1200
export const HEIGHT = 675

export type Point = readonly [x: number, y: number]

export function box([x, y]: Point, [width, height]: Point, fill: string, radius = 12): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
}

export function centredBox([x, y]: Point, size: Point, fill: string, radius?: number): string {
  return box([x - size[0] / 2, y - size[1] / 2], size, fill, radius)
}

export function disc([x, y]: Point, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`
}

export function stroke(path: string, colour: string, width: number, cap = 'round'): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="${cap}"
    stroke-linejoin="round"/>`
}

/** Angles are in turns, clockwise from twelve o'clock. */
export function onCircle([x, y]: Point, radius: number, turns: number): Point {
  return [x + radius * Math.sin(turns * 2 * Math.PI), y - radius * Math.cos(turns * 2 * Math.PI)]
}

export function arcPath(centre: Point, radius: number, from: number, to: number): string {
  const [start, end] = [from, to].map(turns => onCircle(centre, radius, turns).join())
  return `M${start}A${radius} ${radius} 0 ${Number(to - from > 0.5)} 1 ${end}`
}

export function linePath(...points: Point[]): string {
  return `M${points.join('L')}`
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('')
}

export function backdrop(from: string, to: string): string {
  return `<linearGradient id="ground" x2="0.6" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
    </linearGradient>${box([0, 0], [WIDTH, HEIGHT], 'url(#ground)', 0)}`
}
