import { StepIndicator } from '../../ui';

const STEPS = ['phone', 'code', 'profile', 'pin'] as const;

export function RegistrationProgress({
  step,
}: {
  step: (typeof STEPS)[number];
}) {
  return (
    <StepIndicator step={STEPS.indexOf(step) + 1} stepCount={STEPS.length} />
  );
}
