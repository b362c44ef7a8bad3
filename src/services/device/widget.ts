// UNBUILT
export const deviceWidgetService = {};
