import { DeliveryCoverageNotice } from '@/app/settings/DeliveryCoverageNotice';
import { SetupChecklist } from '@/components/alerts/SetupChecklist';
import { useSetupSteps } from '@/hooks/alerts/useSetupSteps';
import { usePreferences } from '@/hooks/settings/usePreferences';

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
