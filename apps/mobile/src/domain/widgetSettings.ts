import { z } from 'zod';

export const WIDGET_COLOURS = ['violet', 'midnight', 'lilac', 'rose', 'sage', 'honey'] as const;
export type WidgetColour = (typeof WIDGET_COLOURS)[number];

export const widgetSettingsSchema = z.object({
  colour: z.enum(WIDGET_COLOURS),
  showDaysLeft: z.boolean(),
  showBabySize: z.boolean(),
});
export type WidgetSettings = z.infer<typeof widgetSettingsSchema>;

export const DEFAULT_WIDGET_SETTINGS: WidgetSettings = {
  colour: 'violet',
  showDaysLeft: true,
  showBabySize: true,
};
