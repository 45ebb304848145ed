import { useEffect, useState } from 'react';

import type { SimulatedResult, Simulation } from '../../domain/premium/service';
import { accept } from '../../domain/result';
import { usePremium, withBilling } from '../../state/premium/entitlement';
import { Button } from '../../ui/Button';
import { type Option, Segmented } from '../../ui/Choice';
import { Paper } from '../../ui/Paper';
import { Text } from '../../ui/Text';

export const SIMULATION_NOTE = 'Simulated purchase. Nothing is charged.';

const RESULTS: Option<SimulatedResult>[] = [
  { value: 'success', label: 'Success' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'error', label: 'Error' },
];

const simulate = (use: (simulation: Simulation) => unknown) =>
  void withBilling(async ({ simulation }) => accept(simulation && (await use(simulation))));

/** Stands where a store would, in a build with no backend. */
export function Simulator() {
  const isPremium = usePremium();
  const [result, setResult] = useState<SimulatedResult>('success');
  useEffect(() => simulate((simulation) => simulation.endPurchasesIn(result)), [result]);

  return (
    <Paper padded testID="simulator">
      <Text variant="caption" tone="muted">
        This build has no store. Premium is simulated on this device, and nothing is charged.
      </Text>
      {isPremium ? (
        <>
          <Button
            small
            variant="secondary"
            label="Forget it, to try Restore"
            testID="simulate-forget"
            onPress={() => simulate((simulation) => simulation.forget())}
          />
          <Button
            small
            variant="secondary"
            label="Simulate a refund"
            testID="simulate-refund"
            onPress={() => simulate((simulation) => simulation.refund())}
          />
        </>
      ) : (
        <Segmented
          label="The purchase ends in"
          showLabel
          options={RESULTS}
          value={result}
          onChange={setResult}
          testIDPrefix="simulate"
        />
      )}
    </Paper>
  );
}
