export * from './diagram.ts';
export * from './envelope.ts';
export * from './palette.ts';
export { layOutPlot, type PlotAxis, type PlotScales } from './plot.ts';
export type { Canvas, Shape } from './shape.ts';
export * from './side-profile.ts';
