import { DeliveryCoverageNotice } from '@/app/settings/DeliveryCoverageNotice';
import { SetupChecklist } from '@/components/alerts/SetupChecklist';
import { usePreferences } from '@/hooks/usePreferences';
import { useSetupSteps } from '@/hooks/useSetupSteps';

export function SetupGuide() {
  const steps = useSetupSteps();
  const { preferences, updatePreferences } = usePreferences();
  const hasChecklist =
    !preferences.isSetupDismissed && steps.some(step => !step.isDone);

  return (
    <>
      {hasChecklist && (
        <SetupChecklist
          steps={steps}
          onDismiss={() => updatePreferences({ isSetupDismissed: true })}
        />
      )}
      <DeliveryCoverageNotice />
    </>
  );
}
