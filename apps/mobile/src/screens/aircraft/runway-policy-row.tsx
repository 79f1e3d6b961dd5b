import { quantityText } from '@turboprop/aero';
import {
  MAX_RUNWAY_FACTOR,
  SURFACE_FACTORS,
  TAKEOFF_RULE_NAMES,
  takeoffRuleSchema,
  type RunwayPolicy,
  type SurfaceFactorName,
  type Variant,
} from '@turboprop/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import { optionalFigure, useForm } from '../../components/form.ts';
import { Card, Row, SectionLabel } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';

const FACTOR_LABELS: Record<SurfaceFactorName, string> = {
  takeoffWet: 'Takeoff, wet',
  landingWet: 'Landing, wet',
  takeoffDryGrass: 'Takeoff, dry grass',
  landingDryGrass: 'Landing, dry grass',
  takeoffWetGrass: 'Takeoff, wet grass',
  landingWetGrass: 'Landing, wet grass',
  landingCode6: 'Landing, code 6',
  landingCode5: 'Landing, code 5',
  landingCode4: 'Landing, code 4',
  landingCode3: 'Landing, code 3',
  landingCode2: 'Landing, code 2',
  landingCode1: 'Landing, code 1',
};
const FACTORS = Object.keys(FACTOR_LABELS) as SurfaceFactorName[];

const byFactor = <T,>(of: (name: SurfaceFactorName) => T) =>
  Object.fromEntries(FACTORS.map((name) => [name, of(name)])) as Record<SurfaceFactorName, T>;

function describeRunwayPolicy(variant: Variant, policy: RunwayPolicy = {}): string {
  const { takeoffRule = 'fieldLength', landingFactor, surfaceFactors = {} } = policy;
  return [
    TAKEOFF_RULE_NAMES[variant === 'B' ? takeoffRule : 'fieldLength'],
    landingFactor ? `Landing × ${landingFactor}` : 'Landing unfactored',
    Object.keys(surfaceFactors).length > 0 && 'Surface factors raised',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface RunwayPolicyProps {
  variant: Variant;
  value: RunwayPolicy | undefined;
  /** With nothing, every default holds. */
  onSave: (policy: RunwayPolicy | undefined) => void;
}

function RunwayPolicySheet({
  variant,
  value = {},
  onSave,
  onClose,
}: RunwayPolicyProps & { onClose: () => void }) {
  const units = useUnits();
  const text = (factor?: number) => (factor ? quantityText(factor, 'number', units, 2) : '');
  const factor = (min: number) =>
    optionalFigure('number', units)
      .refine((given = min) => given >= min, `Must be at least ${min}`)
      .refine((given = min) => given <= MAX_RUNWAY_FACTOR, `Must be at most ${MAX_RUNWAY_FACTOR}`);
  const form = useForm({
    initial: {
      takeoffRule: value.takeoffRule ?? 'fieldLength',
      landingFactor: text(value.landingFactor),
      ...byFactor((name) => text(value.surfaceFactors?.[name])),
    },
    schema: z.object({
      takeoffRule: takeoffRuleSchema,
      landingFactor: factor(1),
      ...byFactor((name) => factor(SURFACE_FACTORS[name])),
    }),
    onSubmit({ takeoffRule, landingFactor = 1, ...factors }) {
      const raised = FACTORS.filter((name) => (factors[name] ?? 0) > SURFACE_FACTORS[name]);
      const policy: RunwayPolicy = {
        ...(variant === 'B' && takeoffRule !== 'fieldLength' && { takeoffRule }),
        ...(landingFactor > 1 && { landingFactor }),
        ...(raised.length > 0 && {
          surfaceFactors: Object.fromEntries(raised.map((name) => [name, factors[name]])),
        }),
      };
      onSave(Object.keys(policy).length > 0 ? policy : undefined);
      onClose();
    },
  });

  return (
    <Sheet
      title="Runway rules"
      onClose={onClose}
      footer={<Action kind="primary" label="Use these rules" onPress={form.submitForm} />}
    >
      {variant === 'B' && (
        <>
          <Choice
            label="A takeoff must fit"
            options={takeoffRuleSchema.options.map((rule) => ({
              value: rule,
              label: TAKEOFF_RULE_NAMES[rule],
            }))}
            {...form.bind('takeoffRule')}
          />
          <Words size="small">
            Variant B is not certified to accelerate-go. Without it, an engine failure just after V1
            may leave no way to climb out.
          </Words>
        </>
      )}
      <NumberField
        label="Landing factor"
        placeholder="None"
        hint="1.43 is 70 % of the runway, and 1.67 is 60 %."
        {...form.field('landingFactor')}
      />
      <SectionLabel>Surface factors</SectionLabel>
      <Words size="small">
        Times the dry, paved distance. They are advisory and second-hand, and can only be raised.
      </Words>
      <Row wrap style={styles.grid}>
        {FACTORS.map((name) => (
          <View key={name} style={styles.half}>
            <NumberField
              label={FACTOR_LABELS[name]}
              placeholder={String(SURFACE_FACTORS[name])}
              {...form.field(name)}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

/** How an aircraft is limited on the runway: its takeoff rule, landing factor and surface factors. */
export function RunwayPolicyRow(props: RunwayPolicyProps) {
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <ListRow
        icon="road-variant"
        title="Runway rules"
        detail={describeRunwayPolicy(props.variant, props.value)}
        onPress={() => setOpen(true)}
      />
      {open && <RunwayPolicySheet {...props} onClose={() => setOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
