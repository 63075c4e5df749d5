export const ONBOARDING_PERMISSIONS = ['location', 'camera', 'notifications'] as const;
export const ONBOARDING_STEPS = [...ONBOARDING_PERMISSIONS, 'download'] as const;

export type OnboardingPermission = (typeof ONBOARDING_PERMISSIONS)[number];
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
