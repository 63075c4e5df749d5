import { z } from 'zod';

const enabledFlagSchema = z.boolean().catch(true);
const disabledFlagSchema = z.boolean().catch(false);

const categoriesSchema = z.object({
  evacuation: enabledFlagSchema,
  weather: enabledFlagSchema,
  sediment_alert: enabledFlagSchema,
  general: enabledFlagSchema,
});

/** Each field has its own default, so one invalid field does not reset the others. */
export const storedSettingsSchema = z.object({
  categories: categoriesSchema.catch(() => categoriesSchema.parse({})),
  language: z.enum(['ja', 'en']).catch('ja'),
  pushToken: z.string().nullable().catch(null),
  /** Empty until a data pack is installed. */
  dataPackVersion: z.string().catch(''),
  wifiOnly: disabledFlagSchema,
  hasCompletedOnboarding: disabledFlagSchema,
  hasSeenAlertSetup: disabledFlagSchema,
  isVoiceGuidanceEnabled: disabledFlagSchema,
});

export type Settings = z.infer<typeof storedSettingsSchema>;
