/** Path pieces for a cell of this size. Each follows a move to the cell's top left corner. */
export function cellShapes(width, height) {
  const size = Math.min(width, height);
  const gap = size > 10 ? 0.75 : 0.35;
  const pair = (x, y) => `${x.toFixed(2)} ${y.toFixed(2)}`;
  const step = (x, y) => pair(x * size, y * size);
  const fromCentre = (x, y) => `m${pair(width / 2 + x * size, height / 2 + y * size)}`;
  const box = (inset) =>
    `m${pair(inset, inset)}l${pair(width - 2 * inset, 0)} ${pair(0, height - 2 * inset)} ${pair(2 * inset - width, 0)}z`;
  const cross = (arm) =>
    `${fromCentre(-arm, -arm)}l${step(2 * arm, 2 * arm)}m${step(0, -2 * arm)}l${step(-2 * arm, 2 * arm)}`;
  const [dx, dy] = [width / 2 - gap, height / 2 - gap];
  return {
    box: box(gap),
    border: box(gap + Math.min(3, size / 6) / 2),
    ring: box(0),
    diamond: `m${pair(width / 2, gap)}l${pair(dx, dy)} ${pair(-dx, dy)} ${pair(-dx, -dy)}z`,
    aftHalf: cross(0.38),
    twenty: `${fromCentre(-0.38, 0.38)}l${step(0.76, -0.76)}`,
    reefer: `${fromCentre(0, -0.2)}l${step(0, 0.4)}m${step(-0.17, -0.3)}l${step(0.34, 0.2)}m${step(0, -0.2)}l${step(-0.34, 0.2)}`,
    green: `${fromCentre(-0.19, 0)}l${step(0.13, 0.14)} ${step(0.25, -0.29)}`,
    amber: `${fromCentre(-0.13, -0.11)}a${step(0.13, 0.13)} 0 1 1 ${step(0.19, 0.11)}q${step(-0.06, 0.03)} ${step(-0.06, 0.09)}m${step(0, 0.15)}l0 0.1`,
    red: cross(0.14),
    company: `${fromCentre(-0.22, 0)}l${step(0.44, 0)}`,
  };
}
