import { Action } from '../../components/action.tsx';

interface ChooseActionProps {
  /** "FL270" or "the step climb". */
  name: string;
  chosen: boolean;
  onPress: () => void;
}

export function ChooseAction({ name, chosen, onPress }: ChooseActionProps) {
  return chosen ? (
    <Action kind="quiet" icon="check-circle" label={`Chosen: ${name}`} onPress={onPress} />
  ) : (
    <Action label={`Choose ${name}`} onPress={onPress} />
  );
}
