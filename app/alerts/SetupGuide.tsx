import { SetupChecklist } from '@/components/alerts/SetupChecklist';
import { usePreferences } from '@/hooks/usePreferences';
import { useSetupSteps } from '@/hooks/useSetupSteps';

export function SetupGuide() {
  const steps = useSetupSteps();
  const { preferences, updatePreferences } = usePreferences();
  if (preferences.isSetupDismissed || steps.every(step => step.isDone))
    return null;
  return (
    <SetupChecklist
      steps={steps}
      onDismiss={() => updatePreferences({ isSetupDismissed: true })}
    />
  );
}
