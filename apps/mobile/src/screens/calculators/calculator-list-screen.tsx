import { CALCULATORS, type Calculator } from '@turboprop/calculators';
import { Card, Section } from '../../components/layout.tsx';
import { Tag } from '../../components/figures.tsx';
import { Icon } from '../../components/icon.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Panes } from '../../components/panes.tsx';
import { Screen } from '../../components/screen.tsx';
import { useEntitlement } from '../../hooks/use-entitlement.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { usePalette } from '../../theme/theme.ts';

const GROUPS = {
  takeoff: 'Takeoff',
  enRoute: 'En route',
  landing: 'Landing',
  tools: 'Flight tools',
} as const;

interface Entry extends Pick<Calculator, 'kind' | 'title' | 'summary' | 'group'> {
  mode?: string;
}

const CRUISE_MODES = [
  { mode: 'normal', title: 'Normal Cruise', summary: 'Speed, torque and fuel flow' },
  { mode: 'max', title: 'Maximum Cruise', summary: 'The most speed that the engines give' },
  { mode: 'range', title: 'Maximum Range Cruise', summary: 'The most miles for the fuel' },
  { mode: 'singleEngine', title: 'Single-Engine Cruise', summary: 'With one propeller feathered' },
];

export const ENTRIES = Object.values(CALCULATORS).flatMap((calculator): Entry[] =>
  calculator === CALCULATORS.cruise
    ? CRUISE_MODES.map((mode) => ({ ...calculator, ...mode }))
    : [calculator],
);

export function CalculatorListScreen({ navigation }: ScreenProps<'Calculators'>) {
  const { muted } = usePalette();
  const locked = useEntitlement()?.active === false;
  const lock = locked && <Icon name="lock-outline" size={18} color={muted} />;
  const { converter } = CALCULATORS;
  const [takeoff, enRoute, ...rest] = Object.entries(GROUPS).map(([group, label]) => (
    <Section key={group} label={label} flush>
      {ENTRIES.filter((entry) => entry.group === group).map(({ kind, mode, title, summary }) => (
        <ListRow
          key={title}
          title={title}
          detail={summary}
          trailing={lock}
          onPress={() => navigation.navigate('Calculator', mode ? { kind, mode } : { kind })}
        />
      ))}
    </Section>
  ));
  return (
    <Screen>
      <Panes aside={rest}>
        <Card flush>
          <ListRow
            icon="scale-balance"
            title="Weight and Balance"
            detail="Cabin, CG and envelope"
            trailing={lock}
            onPress={() => navigation.navigate('WeightBalance')}
          />
          <ListRow
            icon="swap-horizontal"
            title={converter.title}
            detail={converter.summary}
            trailing={locked && <Tag label="Free" tone="good" />}
            onPress={() => navigation.navigate('Calculator', { kind: converter.kind })}
          />
          <ListRow
            icon="history"
            title="History"
            detail="Saved results"
            onPress={() => navigation.navigate('History')}
          />
        </Card>
        {takeoff}
        {enRoute}
      </Panes>
    </Screen>
  );
}
