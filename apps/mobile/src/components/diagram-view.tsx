import type { Diagram } from '@turboprop/domain';
import { describeDiagram, diagramHeight, drawDiagram } from '@turboprop/report/drawing';
import { usePalette } from '../theme/theme.ts';
import { Drawing, Shapes } from './plot.tsx';

/** Distances on a runway, or a flight path over the ground. */
export function DiagramView({ diagram }: { diagram: Diagram }) {
  const palette = usePalette();
  const height = diagramHeight(diagram);
  return (
    <Drawing label={describeDiagram(diagram)} height={height}>
      {(width) => <Shapes shapes={drawDiagram(diagram, { width, height, palette })} />}
    </Drawing>
  );
}
