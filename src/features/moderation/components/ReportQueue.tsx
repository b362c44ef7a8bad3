// UNBUILT

export function ReportQueue(): null {
  return null;
}
