import { DeliveryCoverageNotice } from '@/app/settings/DeliveryCoverageNotice';
import { SetupChecklist } from '@/components/alerts/SetupChecklist';
import { usePreferences } from '@/hooks/usePreferences';
import { useSetupSteps } from '@/hooks/useSetupSteps';

/** The checklist's last step covers delivery, so only one of the two shows. */
export function SetupGuide() {
  const steps = useSetupSteps();
  const { preferences, updatePreferences } = usePreferences();
  if (preferences.isSetupDismissed || steps.every(step => step.isDone)) {
    return <DeliveryCoverageNotice />;
  }
  return (
    <SetupChecklist
      steps={steps}
      onDismiss={() => updatePreferences({ isSetupDismissed: true })}
    />
  );
}
