import type { AppDriver } from './appDriver';

/** Goes from the first step to the download step. */
export async function allowOnboardingPermissions({ page, t }: AppDriver): Promise<void> {
  for (const permission of ['location', 'camera', 'notifications'] as const) {
    await page.getByRole('button', { name: t(`onboarding.${permission}.allow`) }).click();
  }
}
