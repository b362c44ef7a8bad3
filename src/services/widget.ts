// UNBUILT
export type WidgetService = object;
