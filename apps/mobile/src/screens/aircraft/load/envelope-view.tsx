import {
  POINT_LABELS,
  POINT_NAMES,
  envelopeChart,
  markerPath,
  pointFigures,
  type Balance,
} from '@turboprop/calculators';
import type { Envelope, UnitPrefs } from '@turboprop/domain';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Polygon, Polyline } from 'react-native-svg';
import { Grow, Row } from '../../../components/layout.tsx';
import { Drawing, DrawnText } from '../../../components/plot.tsx';
import { Words } from '../../../components/words.tsx';
import { usePalette } from '../../../theme/theme.ts';

interface EnvelopeViewProps {
  envelope: Envelope;
  balance: Pick<Balance, 'points' | 'burnPath'>;
  units: UnitPrefs;
}

const HEIGHT = 280;

/** The CG envelope with the four loading points and the burn path, over a key that gives their figures. */
export function EnvelopeView({ envelope, balance, units }: EnvelopeViewProps) {
  const { accent, accentSoft, card, danger, good, outline, raised, text } = usePalette();
  const colourOf = (withinLimits: boolean) => (withinLimits ? good : danger);
  return (
    <>
      <Drawing label="The CG envelope, with the loading points listed below" height={HEIGHT}>
        {(width) => {
          const chart = envelopeChart(envelope, balance, units, { width, height: HEIGHT });
          const { left, right, top, bottom } = chart.plot;
          const { y: limitY, label: limitLabel } = chart.zeroFuelLimit;
          return (
            <>
              {chart.yTicks.map(({ at, label }) => (
                <Fragment key={at}>
                  <Line x1={left} x2={right} y1={at} y2={at} stroke={raised} />
                  <DrawnText x={left - 6} y={at + 4} textAnchor="end">
                    {label}
                  </DrawnText>
                </Fragment>
              ))}
              {chart.xTicks.map(({ at, label }) => (
                <Fragment key={at}>
                  <Line x1={at} x2={at} y1={top} y2={bottom} stroke={raised} />
                  <DrawnText x={at} y={bottom + 15} textAnchor="middle">
                    {label}
                  </DrawnText>
                </Fragment>
              ))}
              <DrawnText x={0} y={11}>
                {chart.yTitle}
              </DrawnText>
              <DrawnText x={(left + right) / 2} y={HEIGHT - 3} textAnchor="middle">
                {chart.xTitle}
              </DrawnText>
              <Polygon
                points={chart.polygon}
                fill={accentSoft}
                fillOpacity={0.6}
                stroke={accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              <Line
                x1={left}
                x2={right}
                y1={limitY}
                y2={limitY}
                stroke={outline}
                strokeDasharray="4 4"
              />
              <DrawnText x={(left + right) / 2} y={limitY - 4} textAnchor="middle" fontSize={10}>
                {limitLabel}
              </DrawnText>
              <Polyline
                points={chart.burnPath}
                fill="none"
                stroke={text}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
              {chart.markers.map(({ name, path, withinLimits }) => (
                <Path
                  key={name}
                  testID={`marker-${name}`}
                  d={path}
                  fill={colourOf(withinLimits)}
                  stroke={card}
                />
              ))}
            </>
          );
        }}
      </Drawing>
      {POINT_NAMES.map((name) => {
        const point = balance.points[name];
        const { weight, cg, macPct } = pointFigures(point, units);
        const tone = point.withinLimits ? undefined : 'danger';
        const state = point.withinLimits ? 'within limits' : 'out of limits';
        const figures = `${weight} ${units.weight} at ${cg} in`;
        return (
          <Row
            key={name}
            gap="sm"
            accessible
            role="group"
            aria-label={`${POINT_LABELS[name]}: ${figures}, ${macPct} % MAC, ${state}`}
          >
            <Svg width={16} height={16}>
              <Path d={markerPath(name, 8, 8)} fill={colourOf(point.withinLimits)} />
            </Svg>
            <Grow>
              <Words tone={tone}>{POINT_LABELS[name]}</Words>
              {tone && (
                <Words size="small" tone={tone}>
                  Out of limits
                </Words>
              )}
            </Grow>
            <View style={styles.figures}>
              <Words size="strong" tone={tone}>
                {figures}
              </Words>
              <Words size="small">{`${macPct} % MAC`}</Words>
            </View>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', flexShrink: 1 } });
